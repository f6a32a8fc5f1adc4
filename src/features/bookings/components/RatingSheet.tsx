import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Button,
  Column,
  Icon,
  Pressable,
  Row,
  Sheet,
  Text,
  type SheetControlProps,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTransitionMutation } from '@/hooks/useTransitionMutation';
import { createId } from '@/lib/createId';
import { createRating } from '@/services/bookings';
import type { Booking } from '@/types/api';

import { getCounterparty, getCounterpartyName } from '../counterparty';

const STAR_COUNTS = [1, 2, 3, 4, 5] as const;

type StarCount = (typeof STAR_COUNTS)[number];

export function RatingSheet({
  booking,
  ...sheetProps
}: SheetControlProps & { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const [selectedCount, setSelectedCount] = useState<StarCount | null>(null);
  const name = getCounterpartyName(booking);
  const title = t('bookings.actions.rate', { name });
  const rating = useTransitionMutation({
    mutationFn: (stars: StarCount) => createRating(booking.id, { id, stars }),
    successMessage: t('bookings.rating.done', { name }),
    onSuccess: sheetProps.onClose,
  });

  return (
    <Sheet
      {...sheetProps}
      title={title}
      subtitle={booking.job.title}
      leading={<Avatar user={getCounterparty(booking)} />}
      footer={
        <Button
          label={t('bookings.rating.submit')}
          disabled={!selectedCount}
          isBusy={rating.isPending}
          onPress={() => selectedCount && rating.mutate(selectedCount)}
        />
      }
    >
      <Column align="center" gap="sm" style={styles.picker}>
        <Row gap="xs" role="radiogroup" accessibilityLabel={title}>
          {STAR_COUNTS.map((count) => {
            const isFilled = count <= (selectedCount ?? 0);
            return (
              <Pressable
                key={count}
                role="radio"
                aria-checked={count === selectedCount}
                accessibilityLabel={t('bookings.rating.stars', { count })}
                onPress={() => setSelectedCount(count)}
                style={styles.star}
              >
                <Icon
                  icon={Star}
                  size={40}
                  color={isFilled ? 'warning' : 'muted'}
                  isFilled={isFilled}
                />
              </Pressable>
            );
          })}
        </Row>
        <Text variant="section" color={selectedCount ? 'text' : 'secondary'}>
          {selectedCount
            ? t(`bookings.rating.captions.stars${selectedCount}`)
            : t('bookings.rating.prompt')}
        </Text>
      </Column>
      <Text variant="caption" align="center">
        {t('bookings.rating.note')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { paddingVertical: spacing.lg },
  star: { padding: spacing.xs },
});
