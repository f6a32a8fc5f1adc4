import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DetailScreen, QueryScreen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { MessagesSkeleton } from './components/MessagesSkeleton';
import { PinnedJob } from './components/PinnedJob';
import { ReadOnlyNotice } from './components/ReadOnlyNotice';
import { ThreadMenu } from './components/ThreadMenu';
import { ThreadPeer } from './components/ThreadPeer';
import { useMessages } from './hooks/useMessages';
import { useThread } from './hooks/useThreads';
import type { TimelineItem } from './timeline';

export function ThreadScreen({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const threadQuery = useThread(threadId);
  const messagesQuery = useMessages(threadId);
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const isShortWindow = useIsShortWindow();
  const isJobHidden = useKeyboardState(({ isVisible }) => isVisible) && isShortWindow;

  return (
    <QueryScreen
      query={threadQuery}
      skeleton={<MessagesSkeleton />}
      goneTitle={t('chat.goneTitle')}
    >
      {(thread) => (
        <DetailScreen
          isScrollable={false}
          headerContent={<ThreadPeer thread={thread} />}
          headerRight={!thread.peer.deleted && <ThreadMenu thread={thread} />}
          subheader={!isJobHidden && <PinnedJob thread={thread} />}
          offlineMessage={t('chat.offlineMessage')}
        >
          {/* The open keyboard covers the bottom inset that the footer reserves. */}
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.body}
          >
            <MessageList ref={listRef} thread={thread} query={messagesQuery} />
            <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
              {thread.readOnly ? (
                <ReadOnlyNotice thread={thread} />
              ) : (
                <Composer
                  threadId={threadId}
                  onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
                />
              )}
            </View>
          </KeyboardAvoidingView>
        </DetailScreen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
