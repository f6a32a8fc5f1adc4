import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DetailScreen,
  EmptyState,
  ListRow,
  RowGroup,
  showToast,
  SwitchRow,
} from '@/components/ui';
import { PhoneVerificationFlow } from '@/features/auth/components/PhoneVerificationFlow';
import { setCurrentUser, useCurrentUser } from '@/hooks/useCurrentUser';
import { useDisclosure } from '@/hooks/useDisclosure';
import { setPhone } from '@/services/account';
import type { User } from '@/types/api';

import { usePreferences } from './hooks/usePreferences';

export function PhoneSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formattedPhone } = useCurrentUser();
  const [{ sharePhone }, savePreferences] = usePreferences();
  const verification = useDisclosure();

  function handleVerified(user: User): void {
    setCurrentUser(user);
    verification.close();
    showToast({ message: t('settings.phone.saved') });
  }

  if (verification.isOpen) {
    return (
      <PhoneVerificationFlow
        subtitle={t('settings.phone.subtitle')}
        verifyCode={setPhone}
        onVerified={handleVerified}
        onCancel={verification.close}
      />
    );
  }
  return (
    <DetailScreen title={t('settings.account.phone')}>
      {formattedPhone ? (
        <>
          <RowGroup>
            <ListRow
              icon={Smartphone}
              label={formattedPhone}
              value={t('settings.phone.change')}
              onPress={verification.open}
            />
          </RowGroup>
          <Card>
            <SwitchRow
              label={t('settings.phone.share')}
              description={t('settings.phone.shareHint')}
              value={sharePhone}
              onValueChange={(value) => savePreferences({ sharePhone: value })}
            />
          </Card>
        </>
      ) : (
        <EmptyState
          icon={Smartphone}
          title={t('settings.phone.emptyTitle')}
          message={t('settings.phone.emptyMessage')}
          action={{ label: t('settings.phone.add'), onPress: verification.open }}
        />
      )}
    </DetailScreen>
  );
}
