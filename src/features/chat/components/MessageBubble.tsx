import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pressable, RemoteImage, Text } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Message, UserSummary } from '@/types/api';
import { formatInstantTime } from '@/utils/times';

import { getThumbnailStyle } from '../thumbnailStyle';
import { Bubble } from './Bubble';
import { PhotoViewer } from './PhotoViewer';

interface MessageBubbleProps {
  message: Message;
  peer: UserSummary;
}

export function MessageBubble({ message, peer }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const viewer = useDisclosure();
  const { senderId, text, imageUrl, imageWidth = 1, imageHeight = 1, sentAt } = message;
  const isIncoming = senderId === peer.id;
  const time = formatInstantTime(sentAt);

  return (
    <>
      <Bubble
        variant={isIncoming ? 'incoming' : 'outgoing'}
        text={text}
        photo={
          imageUrl ? (
            <Pressable accessibilityLabel={t('chat.openPhoto')} onPress={viewer.open}>
              <RemoteImage
                path={imageUrl}
                accessibilityLabel={t('chat.photo')}
                style={getThumbnailStyle(imageWidth, imageHeight)}
              />
            </Pressable>
          ) : null
        }
        footer={
          <Text
            variant="tab"
            color={isIncoming ? 'secondary' : 'onAccent'}
            accessibilityLabel={t('chat.sentBy', {
              name: isIncoming ? peer.displayName : t('chat.you'),
              time,
            })}
          >
            {time}
          </Text>
        }
      />
      {imageUrl && viewer.isOpen ? <PhotoViewer path={imageUrl} onClose={viewer.close} /> : null}
    </>
  );
}
