import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { FormTextField } from '@/components/ui';

export function EmailField(
  inputProps: Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'>,
): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ email: string }>();

  return (
    <FormTextField
      control={control}
      name="email"
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      submitBehavior="submit"
      {...inputProps}
    />
  );
}
