import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

interface NewPasswordFieldProps {
  name: 'password' | 'newPassword';
  onSubmit: () => void;
  label: string;
}

export function NewPasswordField({ name, label, onSubmit }: NewPasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext();

  return (
    <FormTextField
      control={control}
      name={name}
      label={label}
      hint={t('auth.passwordHint')}
      isPassword
      autoComplete="new-password"
      textContentType="newPassword"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
