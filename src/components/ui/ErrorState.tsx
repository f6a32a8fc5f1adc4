import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/useIsOffline';
import { getErrorMessage } from '@/lib/errors';

import { EmptyState } from './EmptyState';

export interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const action = { label: t('ui.retry'), onPress: onRetry };

  if (isOffline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('ui.uncachedTitle')}
        message={t('ui.uncachedMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={t('ui.errorTitle')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
