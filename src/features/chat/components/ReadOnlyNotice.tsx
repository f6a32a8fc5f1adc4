import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { Thread } from '@/types/api';

export function ReadOnlyNotice({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice variant="filled" tone="neutral" icon={Lock}>
      {thread.peer.deleted ? t('chat.peerDeleted') : t('errors.codes.thread_read_only')}
    </Notice>
  );
}
