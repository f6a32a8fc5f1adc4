import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, Overline } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { UserSummary } from '@/types/api';

import { formatThreadEvent, threadEventVisuals } from '../threadEvents';
import type { TimelineItem } from '../timeline';
import { MessageBubble } from './MessageBubble';
import { OutboxBubble } from './OutboxBubble';

interface TimelineRowProps {
  message: TimelineItem['message'];
  separatorLabel?: string;
  peer: UserSummary;
  /** The job's currency, for a cached event that has none. */
  currency: string;
}

function TimelineContent({ message, peer, currency }: TimelineRowProps): ReactElement {
  if (!('sequence' in message)) return <OutboxBubble message={message} />;
  if (!message.eventType) return <MessageBubble message={message} peer={peer} />;
  return (
    <Column align="center" style={styles.marker}>
      <Badge
        label={formatThreadEvent(message.eventType, message.feeMinor, message.currency ?? currency)}
        {...threadEventVisuals[message.eventType]}
      />
    </Column>
  );
}

export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps): ReactElement {
  return (
    <Column gap="sm" style={styles.row}>
      {props.separatorLabel ? (
        <Column align="center" style={styles.marker}>
          <Overline>{props.separatorLabel}</Overline>
        </Column>
      ) : null}
      <TimelineContent {...props} />
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm + spacing.xxs },
  marker: { paddingVertical: spacing.xxs },
});
