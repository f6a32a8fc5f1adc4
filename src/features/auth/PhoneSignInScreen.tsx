import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { verifyPhoneCode } from '@/services/auth';
import { startSession } from '@/stores/sessionStore';
import type { PhoneVerification } from '@/types/api';
import { goBack } from '@/utils/navigation';

import { PhoneVerificationFlow } from './components/PhoneVerificationFlow';
import { setVerifiedPhone } from './verifiedPhoneStore';

function handleVerified(
  { token, user, signupToken }: PhoneVerification,
  formattedPhone: string,
): void {
  if (token && user) {
    startSession({ token, user });
  } else if (signupToken) {
    setVerifiedPhone({ formattedPhone, signupToken });
    router.dismissTo('/sign-up');
  }
}

export function PhoneSignInScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PhoneVerificationFlow
      subtitle={t('auth.phone.subtitle')}
      verifyCode={verifyPhoneCode}
      onVerified={handleVerified}
      onCancel={goBack}
    />
  );
}
