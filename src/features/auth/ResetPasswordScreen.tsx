import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, ScreenIntro } from '@/components/ui';
import { requestPasswordReset } from '@/services/auth';

import { EmailField } from './components/EmailField';
import { NewPasswordStep } from './components/NewPasswordStep';
import { ResendButton } from './components/ResendButton';
import { useCodeRequestForm } from './hooks/useCodeRequestForm';
import { resetRequestSchema } from './schemas';

const RESEND_DELAY_SECONDS = 60;

export function ResetPasswordScreen({
  initialEmail = '',
}: {
  initialEmail?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, sentCode, editRecipient } = useCodeRequestForm({
    schema: resetRequestSchema,
    defaultValues: { email: initialEmail },
    requestCode: async ({ email }) => {
      await requestPasswordReset(email);
      return { email, resendInSeconds: RESEND_DELAY_SECONDS };
    },
  });

  if (sentCode) {
    return (
      <NewPasswordStep
        email={sentCode.email}
        onBack={editRecipient}
        resendButton={
          <ResendButton availableAt={sentCode.resendAt} isBusy={isSubmitting} onPress={submit} />
        }
      />
    );
  }
  return (
    <DetailScreen
      footer={<Button label={t('auth.code.send')} isBusy={isSubmitting} onPress={submit} />}
    >
      <ScreenIntro title={t('auth.reset.title')} subtitle={t('auth.reset.subtitle')} />
      <FormProvider {...form}>
        <EmailField returnKeyType="send" onSubmitEditing={submit} />
      </FormProvider>
    </DetailScreen>
  );
}
