import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconTile, Row, Text } from '@/components/ui';
import { useActiveRole } from '@/hooks/useActiveRole';

import { usePushPermission } from '../hooks/usePushPermission';

/** Explains what pushes are for before the system asks. Renders nothing once the user has answered. */
export function PushPermissionPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const role = useActiveRole();
  const { permission, requestPermission } = usePushPermission();

  if (permission !== 'undetermined') return null;
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={BellRing} />
        <Column gap="xxs" flex>
          <Text variant="bodyStrong">{t('notifications.push.promptTitle')}</Text>
          <Text variant="caption">{t(`notifications.push.promptMessage.${role}`)}</Text>
        </Column>
      </Row>
      <Button
        variant="secondary"
        size="small"
        label={t('notifications.push.enable')}
        onPress={requestPermission}
      />
    </Card>
  );
}
