import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconTile, SwitchRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { PushPermissionPrompt } from '@/features/notifications/components/PushPermissionPrompt';
import { useNow } from '@/hooks/useNow';

import { formatStandbyUntil } from '../formatStandbyUntil';
import { useStandbyUntil, useStopStandby } from '../hooks/useStandby';

export function StandbyCard({ onStart }: { onStart: () => void }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const standbyUntil = useStandbyUntil();
  const stopStandby = useStopStandby();
  const isActive = standbyUntil !== null;

  return (
    <>
      <Card variant={isActive ? 'highlighted' : 'plain'} style={styles.card}>
        <SwitchRow
          leading={<IconTile icon={Radio} />}
          label={t(isActive ? 'standby.activeTitle' : 'standby.inactiveTitle')}
          description={
            isActive ? formatStandbyUntil(standbyUntil, now) : t('standby.inactiveMessage')
          }
          value={isActive}
          disabled={stopStandby.isPending}
          onValueChange={(shouldStart) => (shouldStart ? onStart() : stopStandby.mutate())}
        />
      </Card>
      {isActive && <PushPermissionPrompt />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
