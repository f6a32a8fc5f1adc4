import type { ReactElement, ReactNode } from 'react';

import { Card, Column, Divider, Row, Text } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { getNow } from '@/stores/clockStore';
import type { JobSummary, User } from '@/types/api';
import { formatShortDay } from '@/utils/dates';
import { formatDistance, getDistanceKm } from '@/utils/distance';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatJobTimes } from '@/utils/times';

import { ActKindTile } from './ActKindTile';

interface JobCardProps {
  job: JobSummary;
  badge?: ReactNode;
  /** The badge's text for screen readers, which read the card as one element. */
  badgeLabel?: string;
  /** Ends the line of venue and town. Without `showDate`, a performer's default is the distance. */
  detail?: string | null;
  /** An agreed fee, shown instead of the posted one. */
  feeMinor?: number;
  showDate?: boolean;
  onPress: () => void;
}

function formatDistanceFromHome(job: JobSummary, user: User): string {
  const home = { lat: user.homeLat, lng: user.homeLng };
  return formatDistance(getDistanceKm(home, job.venueSnapshot), user.distanceUnit);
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
  const user = useCurrentUser();
  const details = joinDetails([
    showDate && formatShortDay(job.date, getNow()),
    job.venueSnapshot.name,
    job.venueSnapshot.town,
    detail ?? (!showDate && job.bookerId !== user.id && formatDistanceFromHome(job, user)),
  ]);
  const times = formatJobTimes(job);
  const fee = formatMoney(feeMinor, job.currency);

  return (
    <Card
      accessibilityLabel={[job.title, details, times, fee, badgeLabel].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row>
        <ActKindTile actKind={job.actKind} skill={job.skill} />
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
