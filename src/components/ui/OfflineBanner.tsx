import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/useIsOffline';

import { Notice } from './Notice';
import { Text } from './Text';

export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <Notice variant="filled" icon={WifiOff}>
      <Text variant="label" color="warning">
        {t('ui.offlineTitle')}
      </Text>{' '}
      {message ?? t('ui.offlineMessage')}
    </Notice>
  );
}
