import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ChipRow, CountBadge, Field, Pressable, showToast, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import type { UserSummary } from '@/types/api';
import { toggleItem } from '@/utils/arrays';
import { getFirstName } from '@/utils/text';

import { MAX_QUEUE_LENGTH } from '../offerSchema';

interface OfferQueuePickerProps {
  recipientName: string;
  candidates: readonly UserSummary[];
  /** In the order in which they were selected, which is the queue's order. */
  queuedIds: readonly string[];
  onChange: (queuedIds: string[]) => void;
}

/** Memoized, because the sheet renders on each key of the fee. */
export const OfferQueuePicker = memo(function OfferQueuePicker({
  recipientName,
  candidates,
  queuedIds,
  onChange,
}: OfferQueuePickerProps): ReactElement {
  const { t } = useTranslation();
  const queuedNames = queuedIds
    .flatMap((id) => candidates.filter((candidate) => candidate.id === id))
    .map((candidate) => getFirstName(candidate.displayName))
    .join(t('offers.sheet.queueSeparator'));

  function toggleCandidate(candidateId: string): void {
    const nextIds = toggleItem(queuedIds, candidateId);
    if (nextIds.length <= MAX_QUEUE_LENGTH) {
      onChange(nextIds);
    } else {
      showToast({
        message: t('offers.sheet.queueLimit', { count: MAX_QUEUE_LENGTH }),
        tone: 'warning',
      });
    }
  }

  return (
    <Field
      label={t('offers.sheet.queue')}
      hint={
        queuedNames
          ? t('offers.sheet.queueOrder', { name: recipientName, queuedNames })
          : t('offers.sheet.queueHint', { name: recipientName })
      }
    >
      <ChipRow layout="scroll">
        {candidates.map((candidate) => {
          const rank = queuedIds.indexOf(candidate.id) + 1;
          const isQueued = rank > 0;
          const name = candidate.displayName;
          return (
            <Pressable
              key={candidate.id}
              role="checkbox"
              aria-checked={isQueued}
              accessibilityLabel={isQueued ? t('offers.sheet.queueRank', { name, rank }) : name}
              onPress={() => toggleCandidate(candidate.id)}
              style={styles.candidate}
            >
              <View style={[styles.ring, isQueued && styles.queuedRing]}>
                <Avatar user={candidate} />
                <CountBadge count={rank} style={styles.rank} />
              </View>
              <Text variant="caption" color={isQueued ? 'text' : 'secondary'} numberOfLines={1}>
                {getFirstName(name)}
              </Text>
            </Pressable>
          );
        })}
      </ChipRow>
    </Field>
  );
});

const styles = StyleSheet.create({
  candidate: {
    minWidth: 56,
    maxWidth: 88,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
  },
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  queuedRing: { borderColor: colors.accent },
  rank: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
