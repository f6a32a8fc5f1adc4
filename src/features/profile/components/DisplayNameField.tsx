import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

export function DisplayNameField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ displayName: string }>();

  return (
    <FormTextField
      control={control}
      name="displayName"
      label={t('profile.fields.name')}
      placeholder={t('profile.fields.namePlaceholder')}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
