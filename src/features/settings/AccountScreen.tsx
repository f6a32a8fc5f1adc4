import { router } from 'expo-router';
import Cake from 'lucide-react-native/icons/cake';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, ListRow, RowGroup, SectionHeading, Text } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useServerConfig } from '@/hooks/useServerConfig';
import { formatLongDate } from '@/utils/dates';

import { useExportData } from './hooks/useAccountData';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, formattedPhone, dob, hasPassword } = useCurrentUser();
  const hasPhoneSettings = useServerConfig()?.sms !== false || Boolean(formattedPhone);
  const exportData = useExportData();

  return (
    <DetailScreen title={t('settings.account.title')}>
      <SectionHeading title={t('settings.account.details')} />
      <RowGroup>
        {email ? <ListRow icon={Mail} label={t('auth.email')} description={email} /> : null}
        <ListRow icon={Cake} label={t('auth.signUp.dob')} description={formatLongDate(dob)} />
        {hasPhoneSettings && (
          <ListRow
            icon={Smartphone}
            label={t('settings.account.phone')}
            description={formattedPhone}
            value={formattedPhone ? null : t('settings.account.addPhone')}
            onPress={() => router.navigate('/settings/phone')}
          />
        )}
        {hasPassword && (
          <ListRow
            icon={KeyRound}
            label={t('settings.password.title')}
            onPress={() => router.navigate('/settings/password')}
          />
        )}
      </RowGroup>
      <Text variant="caption">{t('settings.account.privacyNote')}</Text>
      <SectionHeading title={t('settings.account.data')} />
      <RowGroup>
        <ListRow
          icon={Download}
          label={t('settings.account.download')}
          description={t('settings.account.downloadHint')}
          hasChevron={false}
          isBusy={exportData.isPending}
          onPress={() => exportData.mutate()}
        />
        <ListRow
          icon={Trash}
          label={t('settings.deletion.title')}
          isDestructive
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </RowGroup>
    </DetailScreen>
  );
}
