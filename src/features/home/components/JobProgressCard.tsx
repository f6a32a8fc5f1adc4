import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row, StepProgress, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { ScheduleBadge } from '@/features/schedule/components/ScheduleBadge';
import { getScheduleItemHref } from '@/features/schedule/scheduleItems';
import type { ScheduleItem } from '@/types/api';
import { formatShortDay } from '@/utils/dates';
import { getFirstName, joinDetails } from '@/utils/text';

const STEPS = ['posted', 'offered', 'booked', 'paid'] as const;

function getProgress({ status }: ScheduleItem): { step: (typeof STEPS)[number]; tone: Tone } {
  if (status === 'open') return { step: 'posted', tone: 'accent' };
  if (status === 'offered') return { step: 'offered', tone: 'warning' };
  return { step: 'booked', tone: status === 'disputed' ? 'danger' : 'success' };
}

export function JobProgressCard({ item, now }: { item: ScheduleItem; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { job, status, applicantCount, performerName } = item;
  const { step, tone } = getProgress(item);
  const details = joinDetails([
    formatShortDay(job.date, now),
    performerName && getFirstName(performerName),
    job.venueSnapshot.name,
    status === 'open' && applicantCount > 0 && t('home.appliedCount', { count: applicantCount }),
  ]);

  return (
    <Card
      accessibilityLabel={[job.title, details, t(`home.steps.${step}`)].join(', ')}
      onPress={() => router.navigate(getScheduleItemHref(item))}
    >
      <Row gap="sm">
        <Column gap="none" flex>
          <Text variant="heading" numberOfLines={2}>
            {job.title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
        </Column>
        <ScheduleBadge status={status} />
      </Row>
      <StepProgress
        labels={STEPS.map((name) => t(`home.steps.${name}`))}
        completedCount={STEPS.indexOf(step) + 1}
        tone={tone}
      />
    </Card>
  );
}
