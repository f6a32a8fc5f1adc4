import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, ListRow, Overline, Row, RowGroup, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { OfferQueueEntry, OfferQueueStatus } from '@/types/api';
import { getFirstName } from '@/utils/text';

interface OfferQueueProgressProps {
  queue: readonly OfferQueueEntry[];
  isRunning: boolean;
}

const statusTones: Partial<Record<OfferQueueStatus, Tone>> = {
  waiting: 'info',
  pending: 'warning',
  accepted: 'success',
};

export function OfferQueueProgress({ queue, isRunning }: OfferQueueProgressProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();

  function getStatusLabel({ status, offerId }: OfferQueueEntry): string {
    return status === 'cancelled' && !offerId
      ? t('offers.queue.notReached')
      : t(`offers.queue.statuses.${status}`);
  }

  return (
    <>
      <Overline>{isRunning ? t('offers.queue.title') : t('offers.queue.endedTitle')}</Overline>
      <RowGroup>
        {queue.map((entry, index) => (
          <ListRow
            key={entry.performer.id}
            label={getFirstName(entry.performer.displayName)}
            description={entry.status === 'skipped' ? t('offers.queue.skippedReason') : undefined}
            leading={
              <Row gap="sm">
                <Text variant="time" color="muted">
                  {index + 1}
                </Text>
                {!isCompact && <Avatar user={entry.performer} size={32} />}
              </Row>
            }
            trailing={<Badge label={getStatusLabel(entry)} tone={statusTones[entry.status]} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
