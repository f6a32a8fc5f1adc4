import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Column, Pressable, Text } from '@/components/ui';
import { sharedStyles } from '@/components/ui/sharedStyles';
import type { Thread } from '@/types/api';
import { formatActs } from '@/utils/acts';
import { joinDetails } from '@/utils/text';

export function ThreadPeer({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { peer, bookerId } = thread;
  const description =
    peer.id === bookerId ? t('chat.booker') : formatActs(peer) || t('chat.performer');

  return (
    <Pressable
      accessibilityLabel={joinDetails([peer.displayName, description])}
      accessibilityHint={t('chat.viewProfile')}
      disabled={peer.deleted}
      onPress={() => router.navigate(`/users/${peer.id}`)}
      style={sharedStyles.listRow}
    >
      <Avatar user={peer} size={40} />
      <Column gap="none" flex>
        <Text variant="bodyStrong" numberOfLines={1}>
          {peer.displayName}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {description}
        </Text>
      </Column>
    </Pressable>
  );
}
