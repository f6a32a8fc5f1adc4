import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useDependencies } from '@/lib/dependencies';

import { PushPermissionPrompt } from './PushPermissionPrompt';
import { usePushPermission } from '../hooks/usePushPermission';

/** The permission prompt, or a link to Settings after a refusal. */
export function PushPermissionNotice(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useDependencies();
  const { permission } = usePushPermission();

  if (permission !== 'denied') return <PushPermissionPrompt />;
  return (
    <Notice
      variant="filled"
      icon={BellOff}
      action={{ label: t('ui.openSettings'), onPress: openSettings }}
    >
      {t('notifications.push.denied')}
    </Notice>
  );
}
