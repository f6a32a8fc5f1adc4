import { useTranslation } from 'react-i18next';

import type { ColorName } from '@/constants/theme';
import { useDraftStore } from '@/stores/draftStore';
import { useOutboxStore } from '@/stores/outboxStore';
import type { Thread } from '@/types/api';

import { formatThreadEvent } from '../threadEvents';

interface ThreadPreview {
  prefix?: string;
  prefixColor?: ColorName;
  text: string;
}

/** Summarizes a thread by an unsent message, else by its draft, else by its last message. */
export function useThreadPreview({ id, job, peer, lastMessage }: Thread): ThreadPreview {
  const { t } = useTranslation();
  const draft = useDraftStore((state) => state.drafts[id]);
  const unsentMessage = useOutboxStore((state) =>
    state.messages.find(({ threadId }) => threadId === id),
  );

  function formatContent({ text }: { text: string }): string {
    return text.replace(/\s+/g, ' ') || t('chat.photo');
  }

  if (unsentMessage?.errorCode) {
    return {
      prefix: t('chat.outbox.failed'),
      prefixColor: 'danger',
      text: formatContent(unsentMessage),
    };
  }
  if (unsentMessage) {
    return {
      prefix: t('chat.outbox.queued'),
      prefixColor: 'warning',
      text: formatContent(unsentMessage),
    };
  }
  if (draft) return { prefix: t('chat.draft'), prefixColor: 'accent', text: formatContent(draft) };
  if (!lastMessage) return { text: t('chat.emptyTitle') };
  if (lastMessage.eventType) {
    return {
      text: formatThreadEvent(
        lastMessage.eventType,
        lastMessage.feeMinor,
        lastMessage.currency ?? job.currency,
      ),
    };
  }
  const prefix = lastMessage.senderId === peer.id ? undefined : t('chat.you');
  return { prefix, text: formatContent(lastMessage) };
}
