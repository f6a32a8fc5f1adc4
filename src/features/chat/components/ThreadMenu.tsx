import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { ModerationSheet } from '@/features/moderation/components/ModerationSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Thread } from '@/types/api';

export function ThreadMenu({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const menu = useDisclosure();

  return (
    <>
      <IconButton icon={Ellipsis} accessibilityLabel={t('chat.moreOptions')} onPress={menu.open} />
      <ModerationSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        user={thread.peer}
        threadId={thread.id}
        extraActions={[
          {
            label: t('chat.viewProfile'),
            icon: User,
            onPress: () => router.navigate(`/users/${thread.peer.id}`),
          },
        ]}
      />
    </>
  );
}
