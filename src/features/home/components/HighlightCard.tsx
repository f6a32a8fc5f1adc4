import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarStack, Badge, Button, Card, Column, Pressable, Row, Text } from '@/components/ui';
import type { DashboardHighlight } from '@/types/api';
import { formatTimeUntil } from '@/utils/durations';
import { joinDetails } from '@/utils/text';
import { formatJobSchedule } from '@/utils/times';

interface HighlightCardProps {
  highlight: DashboardHighlight;
  now: Date;
}

export function HighlightCard({ highlight, now }: HighlightCardProps): ReactElement {
  const { t } = useTranslation();
  const { job, applicantCount, standbyCount, performers } = highlight;
  const details = joinDetails([formatJobSchedule(job, now), job.venueSnapshot.name]);
  const summary =
    joinDetails([
      applicantCount > 0 && t('home.appliedCount', { count: applicantCount }),
      standbyCount > 0 && t('home.standbyCount', { count: standbyCount }),
    ]) || t('home.candidatesAvailable');

  return (
    <Card variant="highlighted">
      <Pressable
        accessibilityLabel={[t('home.needsYou'), job.title, details, summary].join(', ')}
        onPress={() => router.navigate(`/jobs/${job.id}`)}
      >
        <Column>
          <Row justify="space-between" wrap>
            <Text variant="overline" color="accent">
              {t('home.needsYou')}
            </Text>
            <Badge tone="warning" icon={Clock} label={formatTimeUntil(job.startsAt, now)} />
          </Row>
          <Column gap="none">
            <Text variant="heading" numberOfLines={2}>
              {job.title}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {details}
            </Text>
          </Column>
          <Row gap="sm">
            <AvatarStack users={performers} />
            <Text variant="caption" flex>
              {summary}
            </Text>
          </Row>
        </Column>
      </Pressable>
      <Button
        size="small"
        label={t('jobs.chooseCover')}
        onPress={() => router.navigate(`/jobs/${job.id}/applicants`)}
      />
    </Card>
  );
}
