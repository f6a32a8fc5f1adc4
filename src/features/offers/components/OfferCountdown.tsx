import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ProgressBar, Row, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Offer, Role } from '@/types/api';
import { formatDuration } from '@/utils/durations';
import { formatInstantTime } from '@/utils/times';

import { COUNTDOWN_INTERVAL_MS } from '../hooks/useOffer';

interface OfferCountdownProps {
  offer: Offer;
  viewerRole: Role;
}

export function OfferCountdown({ offer, viewerRole }: OfferCountdownProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const totalMs = dayjs(offer.expiresAt).diff(offer.createdAt);
  const remainingMs = Math.min(dayjs(offer.expiresAt).diff(now), totalMs);

  return (
    <Card variant="highlighted">
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">
          {t(`offers.countdown.${viewerRole}`, { time: formatInstantTime(offer.expiresAt) })}
        </Text>
        <Text variant="time" color="accent">
          {t('offers.countdown.remaining', { duration: formatDuration(remainingMs) })}
        </Text>
      </Row>
      <ProgressBar
        progress={remainingMs / totalMs}
        accessibilityLabel={t('offers.countdown.label')}
      />
    </Card>
  );
}
