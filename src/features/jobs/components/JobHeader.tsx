import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, FactRow, Row, Text } from '@/components/ui';
import { actKindVisuals } from '@/constants/actKinds';
import { ScheduleBadge } from '@/features/schedule/components/ScheduleBadge';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useNow } from '@/hooks/useNow';
import type { Job, ScheduleStatus } from '@/types/api';
import { getActKindLabel, getSkillLabel } from '@/utils/acts';
import { formatShortDay } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatJobTimes } from '@/utils/times';

import { formatApplicationDeadline, formatHourlyRate, hasApplicationDeadline } from '../jobLabels';

interface JobHeaderProps {
  job: Job;
  /** The job's status from the viewer's side. */
  status?: ScheduleStatus;
}

export function JobHeader({ job, status }: JobHeaderProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const formatDistance = useFormatDistance();
  const { venueSnapshot: venue, distanceKm } = job;
  const isListed = job.status === 'open' || job.status === 'offered';
  // An offer or a booking has its own fee, which may differ from the posted one.
  const hasAgreedFee = Boolean(job.offerId ?? job.bookedPerformerId);

  return (
    <>
      <Row gap="sm" wrap>
        {status && <ScheduleBadge status={status} />}
        <Badge
          tone={actKindVisuals[job.actKind].tone}
          label={joinDetails([getActKindLabel(job.actKind), job.skill && getSkillLabel(job.skill)])}
        />
        {isListed && hasApplicationDeadline(job) && (
          <Badge
            tone="warning"
            icon={Clock}
            label={t('jobs.applyBy', { deadline: formatApplicationDeadline(job, now) })}
          />
        )}
      </Row>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {job.title}
        </Text>
        <Text color="secondary">{`${venue.name}, ${venue.town}`}</Text>
      </Column>
      <FactRow
        facts={[
          {
            label: t(hasAgreedFee ? 'jobs.facts.postedFee' : 'jobs.facts.fee'),
            value: formatMoney(job.feeMinor, job.currency),
            caption: formatHourlyRate(job),
          },
          {
            label: t('jobs.facts.when'),
            value: formatShortDay(job.date, now),
            caption: formatJobTimes(job),
          },
          {
            label: t('jobs.facts.where'),
            value: venue.town,
            caption:
              distanceKm === undefined
                ? null
                : t('jobs.distance', { distance: formatDistance(distanceKm) }),
          },
        ]}
      />
    </>
  );
}
