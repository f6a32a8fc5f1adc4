import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, ScreenIntro } from '@/components/ui';

import { EmailField } from './components/EmailField';
import { NewPasswordStep } from './components/NewPasswordStep';
import { ResendButton } from './components/ResendButton';
import { useResetRequestForm } from './hooks/useResetRequestForm';

export function ResetPasswordScreen({
  initialEmail = '',
}: {
  initialEmail?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, sentCode, editEmail } = useResetRequestForm(initialEmail);

  if (sentCode) {
    return (
      <NewPasswordStep
        email={sentCode.email}
        onBack={editEmail}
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
