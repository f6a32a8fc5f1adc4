import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, FactRow, Row, Text } from '@/components/ui';
import { actKindVisuals } from '@/constants/actKinds';
import { ScheduleBadge } from '@/features/schedule/components/ScheduleBadge';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useNow } from '@/hooks/useNow';
import type { Job, JobSummary, ScheduleStatus } from '@/types/api';
import { getActKindLabel, getSkillLabel } from '@/utils/acts';
import { formatShortDay } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatJobTimes } from '@/utils/times';

import { formatApplicationDeadline, formatHourlyRate, hasApplicationDeadline } from '../jobLabels';

interface JobHeaderProps {
  job: Job | JobSummary;
  /** The job's status from the viewer's side. */
  status?: ScheduleStatus;
}

export function JobHeader({ job, status }: JobHeaderProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const formatDistance = useFormatDistance();
  const { venueSnapshot: venue, distanceKm } = job;
  const isListed = job.status === 'open' || job.status === 'offered';
  const fullJob = 'version' in job ? job : undefined;
  const feeMinor = fullJob?.bookingFeeMinor ?? job.feeMinor;

  return (
    <>
      <Row gap="sm" wrap>
        {status && <ScheduleBadge status={status} />}
        <Badge
          tone={actKindVisuals[job.actKind].tone}
          label={joinDetails([getActKindLabel(job.actKind), job.skill && getSkillLabel(job.skill)])}
        />
        {fullJob && isListed && hasApplicationDeadline(job) && (
          <Badge
            tone="warning"
            icon={Clock}
            label={t('jobs.applyBy', { deadline: formatApplicationDeadline(fullJob, now) })}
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
            // A pending offer has its own fee, which may differ from the posted one.
            label: t(fullJob?.offerId ? 'jobs.facts.postedFee' : 'jobs.facts.fee'),
            value: formatMoney(feeMinor, job.currency),
            caption: formatHourlyRate({ ...job, feeMinor }),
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
