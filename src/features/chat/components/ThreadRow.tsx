import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Column, CountBadge, Row, Text } from '@/components/ui';
import type { Thread } from '@/types/api';
import { formatShortDay } from '@/utils/dates';
import { formatAge } from '@/utils/durations';
import { joinDetails } from '@/utils/text';

import { useThreadPreview } from '../hooks/useThreadPreview';

interface ThreadRowProps {
  thread: Thread;
  now: Date;
  onPress: () => void;
}

export function ThreadRow({ thread, now, onPress }: ThreadRowProps): ReactElement {
  const { t } = useTranslation();
  const { peer, job, lastMessage, unreadCount } = thread;
  const preview = useThreadPreview(thread);
  const isUnread = unreadCount > 0;
  const jobLine = joinDetails([job.title, formatShortDay(job.date, now)]);
  const age = lastMessage && formatAge(lastMessage.sentAt, now);

  return (
    <Card
      variant={isUnread ? 'highlighted' : 'plain'}
      onPress={onPress}
      accessibilityLabel={joinDetails([
        peer.displayName,
        isUnread && t('chat.unreadCount', { count: unreadCount }),
        jobLine,
        preview.prefix,
        preview.text,
        age,
      ])}
    >
      <Row>
        <Avatar user={peer} />
        <Column gap="xxs" flex>
          <Row gap="sm">
            <Text variant="bodyStrong" numberOfLines={1} flex>
              {peer.displayName}
            </Text>
            <Text variant="overline">{age}</Text>
          </Row>
          <Text variant="caption" color={isUnread ? 'secondary' : 'muted'} numberOfLines={1}>
            {jobLine}
          </Text>
          <Row gap="sm">
            <Text color={isUnread ? 'text' : 'secondary'} numberOfLines={1} flex>
              {preview.prefix ? (
                <Text color={preview.prefixColor ?? 'secondary'}>{preview.prefix}: </Text>
              ) : null}
              {preview.text}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
