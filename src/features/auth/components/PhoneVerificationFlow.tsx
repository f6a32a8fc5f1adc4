import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, EmptyState, FormTextField, ScreenIntro } from '@/components/ui';
import { useServerConfig } from '@/hooks/useServerConfig';
import { requestPhoneCode } from '@/services/auth';
import { getDeviceCountry } from '@/utils/locale';

import { useCodeRequestForm } from '../hooks/useCodeRequestForm';
import type { PhoneVerifier } from '../hooks/usePhoneCodeForm';
import { phoneNumberSchema } from '../schemas';
import { CountryField } from './CountryField';
import { PhoneCodeStep } from './PhoneCodeStep';
import { ResendButton } from './ResendButton';

interface PhoneVerificationFlowProps<Result> extends PhoneVerifier<Result> {
  subtitle: string;
  onCancel: () => void;
}

const DEFAULT_COUNTRY = 'GB';

/** Asks for a phone number, and then for the code that was sent to it. */
export function PhoneVerificationFlow<Result>({
  subtitle,
  onCancel,
  ...verifier
}: PhoneVerificationFlowProps<Result>): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, sentCode, editRecipient } = useCodeRequestForm({
    schema: phoneNumberSchema,
    defaultValues: { country: getDeviceCountry() ?? DEFAULT_COUNTRY, phone: '' },
    requestCode: requestPhoneCode,
  });

  if (useServerConfig()?.sms === false) {
    return (
      <DetailScreen onBack={onCancel}>
        <EmptyState
          icon={Smartphone}
          title={t('auth.phone.unavailableTitle')}
          message={t('auth.phone.unavailableMessage')}
          action={{ label: t('ui.goBack'), onPress: onCancel }}
        />
      </DetailScreen>
    );
  }
  if (sentCode) {
    return (
      <PhoneCodeStep
        key={sentCode.sentAt}
        sentCode={sentCode}
        verifier={verifier}
        onBack={editRecipient}
        resendButton={
          <ResendButton availableAt={sentCode.resendAt} isBusy={isSubmitting} onPress={submit} />
        }
      />
    );
  }
  return (
    <DetailScreen
      onBack={onCancel}
      footer={<Button label={t('auth.code.send')} isBusy={isSubmitting} onPress={submit} />}
    >
      <ScreenIntro title={t('auth.phone.title')} subtitle={subtitle} />
      <Controller
        control={form.control}
        name="country"
        render={({ field }) => <CountryField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('auth.phone.number')}
        icon={Smartphone}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submit}
      />
    </DetailScreen>
  );
}
