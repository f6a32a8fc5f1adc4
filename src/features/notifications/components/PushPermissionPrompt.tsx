import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useActiveRole } from '@/hooks/useActiveRole';

import { usePushPermission } from '../hooks/usePushPermission';

/** Explains what pushes are for before the system asks. Renders nothing once the user has answered. */
export function PushPermissionPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const role = useActiveRole();
  const { permission, requestPermission } = usePushPermission();

  if (permission !== 'undetermined') return null;
  return (
    <Notice
      variant="filled"
      tone="neutral"
      icon={BellRing}
      action={{ label: t('notifications.push.enable'), onPress: requestPermission }}
    >
      {t(`notifications.push.promptMessage.${role}`)}
    </Notice>
  );
}
