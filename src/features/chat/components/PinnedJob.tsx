import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import type { Thread } from '@/types/api';
import { formatRelativeDay } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatTime, getZoneLabel } from '@/utils/times';

import { getThreadBadge } from '../threadStatus';

function openJobScreen({ bookingId, offerId, jobId }: Thread): void {
  if (bookingId) router.navigate(`/bookings/${bookingId}`);
  else if (offerId) router.navigate(`/offers/${offerId}`);
  else router.navigate(`/jobs/${jobId}`);
}

export function PinnedJob({ thread }: { thread: Thread }): ReactElement {
  const now = useNow();
  const { job, feeMinor } = thread;
  const badge = getThreadBadge(thread);
  const start = [formatRelativeDay(job.date, now), formatTime(job.startTime), getZoneLabel(job)];
  const detail = joinDetails([
    start.filter(Boolean).join(' '),
    formatMoney(feeMinor, job.currency),
  ]);

  return (
    <Card
      accessibilityLabel={joinDetails([job.title, detail, badge.label])}
      onPress={() => openJobScreen(thread)}
      style={styles.card}
    >
      <Row gap="sm">
        <Column gap="none" flex>
          <Text variant="bodyStrong" numberOfLines={1}>
            {job.title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {detail}
          </Text>
        </Column>
        <Badge {...badge} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.xl, paddingVertical: spacing.sm + spacing.xxs },
});
