import type { ReactElement, ReactNode } from 'react';

import { Card, Column, Divider, Row, Text } from '@/components/ui';
import type { JobSummary } from '@/types/api';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatJobTimes } from '@/utils/times';

import { ActKindTile } from './ActKindTile';

interface JobCardProps {
  job: JobSummary;
  badge?: ReactNode;
  /** The badge's text for screen readers, which read the card as one element. */
  badgeLabel?: string;
  /** Ends the line of venue and town, such as a distance. */
  detail?: string | null;
  /** An agreed fee, shown instead of the posted one. */
  feeMinor?: number;
  showDate?: boolean;
  onPress: () => void;
}

export function JobCard({
  job,
  badge,
  badgeLabel,
  detail,
  feeMinor = job.feeMinor,
  showDate,
  onPress,
}: JobCardProps): ReactElement {
  const details = joinDetails([
    showDate && formatDate(job.date),
    job.venueSnapshot.name,
    job.venueSnapshot.town,
    detail,
  ]);
  const times = formatJobTimes(job);
  const fee = formatMoney(feeMinor, job.currency);

  return (
    <Card
      accessibilityLabel={[job.title, details, times, fee, badgeLabel].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row>
        <ActKindTile actKind={job.actKind} />
        <Column gap="none" flex>
          <Text variant="heading" numberOfLines={2}>
            {job.title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row>
        <Row gap="sm" wrap flex>
          <Text variant="time">{times}</Text>
          {badge}
        </Row>
        <Text variant="heading">{fee}</Text>
      </Row>
    </Card>
  );
}
