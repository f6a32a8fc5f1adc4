import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { scheduleStatusVisuals } from '@/features/schedule/scheduleStatus';
import { useNow } from '@/hooks/useNow';
import type { Thread } from '@/types/api';
import { formatShortDay } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatVenueTime } from '@/utils/times';

import { getThreadStatus } from '../threadStatus';

function openJobScreen({ bookingId, offerId, jobId }: Thread): void {
  if (bookingId) router.navigate(`/bookings/${bookingId}`);
  else if (offerId) router.navigate(`/offers/${offerId}`);
  else router.navigate(`/jobs/${jobId}`);
}

export function PinnedJob({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { job, feeMinor } = thread;
  const status = getThreadStatus(thread);
  const badge =
    status === 'filled'
      ? { label: t('chat.filled') }
      : { label: t(`schedule.statuses.${status}`), tone: scheduleStatusVisuals[status].tone };
  const start = `${formatShortDay(job.date, now)} ${formatVenueTime(job.startTime, job)}`;
  const detail = joinDetails([start, formatMoney(feeMinor, job.currency)]);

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
  card: { paddingVertical: spacing.sm + spacing.xxs },
});
