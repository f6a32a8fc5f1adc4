import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, ScreenIntro } from '@/components/ui';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { useNewPasswordForm } from '../hooks/useNewPasswordForm';

interface NewPasswordStepProps {
  email: string;
  resendButton: ReactNode;
  onBack: () => void;
}

export function NewPasswordStep({
  email,
  resendButton,
  onBack,
}: NewPasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = useNewPasswordForm(email);
  useAndroidBack(onBack);

  return (
    <DetailScreen
      onBack={onBack}
      footer={<Button label={t('auth.reset.submit')} isBusy={isSubmitting} onPress={submit} />}
    >
      <ScreenIntro
        title={t('auth.reset.codeTitle')}
        subtitle={t('auth.reset.codeSubtitle', { email })}
      />
      <FormProvider {...form}>
        <CodeField onComplete={() => form.setFocus('password')} />
        <NewPasswordField name="password" label={t('auth.newPassword')} onSubmit={submit} />
      </FormProvider>
      {resendButton}
    </DetailScreen>
  );
}
