import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, DiscardSheet, FormTextField, ScreenIntro } from '@/components/ui';
import { NewPasswordField } from '@/features/auth/components/NewPasswordField';

import { useChangePasswordForm } from './hooks/useChangePasswordForm';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, guard, submit, isSubmitting } = useChangePasswordForm();

  return (
    <DetailScreen footer={<Button label={t('ui.save')} isBusy={isSubmitting} onPress={submit} />}>
      <ScreenIntro title={t('settings.password.title')} subtitle={t('settings.password.hint')} />
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          isPassword
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField name="newPassword" label={t('auth.newPassword')} onSubmit={submit} />
      </FormProvider>
      <DiscardSheet guard={guard} />
    </DetailScreen>
  );
}
