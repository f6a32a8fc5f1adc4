import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, ScreenIntro } from '@/components/ui';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useNow } from '@/hooks/useNow';
import type { CodeDelivery } from '@/types/api';
import { formatDuration } from '@/utils/durations';

import { CodeField } from './CodeField';
import type { SentCode } from '../hooks/useCodeRequestForm';
import { usePhoneCodeForm, type PhoneVerifier } from '../hooks/usePhoneCodeForm';

interface PhoneCodeStepProps<Result> {
  sentCode: SentCode<CodeDelivery>;
  verifier: PhoneVerifier<Result>;
  resendButton: ReactNode;
  onBack: () => void;
}

export function PhoneCodeStep<Result>({
  sentCode,
  verifier,
  resendButton,
  onBack,
}: PhoneCodeStepProps<Result>): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = usePhoneCodeForm(sentCode, verifier);
  const elapsedMs = Math.max(useNow().getTime() - sentCode.sentAt, 0);
  const remainingMs = sentCode.expiresInSeconds * 1000 - elapsedMs;
  useAndroidBack(onBack);

  return (
    <DetailScreen
      onBack={onBack}
      footer={<Button label={t('auth.code.verify')} isBusy={isSubmitting} onPress={submit} />}
    >
      <ScreenIntro
        title={t('auth.code.title')}
        subtitle={t('auth.code.sentTo', { phone: sentCode.formattedPhone })}
      />
      <FormProvider {...form}>
        <CodeField
          hint={
            remainingMs > 0
              ? t('auth.code.expiresIn', { duration: formatDuration(remainingMs) })
              : t('auth.errors.codeExpired')
          }
          onComplete={submit}
        />
      </FormProvider>
      {resendButton}
    </DetailScreen>
  );
}
