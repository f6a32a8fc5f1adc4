import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, FormTextField, Row, ScreenIntro } from '@/components/ui';
import { useServerConfig } from '@/hooks/useServerConfig';

import { EmailField } from './components/EmailField';
import { PhoneOptionButton } from './components/PhoneOptionButton';
import { useSignInForm } from './hooks/useSignInForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = useSignInForm();
  const canResetPassword = useServerConfig()?.mail !== false;

  function openPasswordReset(): void {
    router.navigate({ pathname: '/reset-password', params: { email: form.getValues('email') } });
  }

  return (
    <DetailScreen
      footer={<Button label={t('auth.signIn')} isBusy={isSubmitting} onPress={submit} />}
    >
      <ScreenIntro
        title={t('auth.signInScreen.title')}
        subtitle={t('auth.signInScreen.subtitle')}
      />
      <FormProvider {...form}>
        <EmailField returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {canResetPassword && (
        <Row justify="flex-end">
          <Button
            variant="link"
            label={t('auth.signInScreen.forgotPassword')}
            onPress={openPasswordReset}
          />
        </Row>
      )}
      <PhoneOptionButton />
      <Button
        variant="ghost"
        label={t('auth.signInScreen.signUpLink')}
        onPress={() => router.dismissTo('/sign-up')}
      />
    </DetailScreen>
  );
}
