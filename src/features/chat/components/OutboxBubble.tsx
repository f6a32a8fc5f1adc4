import { Image } from 'expo-image';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Icon, ProgressBar, Row, Text } from '@/components/ui';
import { useDependencies } from '@/lib/dependencies';
import {
  getOutboxStatus,
  removeMessage,
  retryMessage,
  useOutboxStore,
  type OutboxMessage,
} from '@/stores/outboxStore';

import { getThumbnailStyle } from '../thumbnailStyle';
import { Bubble } from './Bubble';

const statusIcons = { queued: Clock, sending: ArrowUp, failed: CircleAlert };

function UploadProgressBar(): ReactElement {
  const { t } = useTranslation();
  const progress = useOutboxStore((state) => state.uploadProgress);
  return <ProgressBar progress={progress} accessibilityLabel={t('chat.uploadingPhoto')} />;
}

export function OutboxBubble({ message }: { message: OutboxMessage }): ReactElement {
  const { t } = useTranslation();
  const { photoStore } = useDependencies();
  const { id, text, photo, errorCode } = message;
  const status = useOutboxStore((state) => getOutboxStatus(state, message));
  const statusColor = errorCode ? 'danger' : 'accentText';

  return (
    <Column gap="xs">
      <Bubble
        variant={errorCode ? 'failed' : 'pending'}
        text={text}
        photo={
          photo && (
            <>
              <Image
                accessible
                source={photoStore.getPhotoUri(photo)}
                accessibilityLabel={t('chat.photo')}
                style={getThumbnailStyle(photo.width, photo.height)}
              />
              {status === 'sending' && <UploadProgressBar />}
            </>
          )
        }
        footer={
          <>
            <Icon icon={statusIcons[status]} size={12} color={statusColor} />
            <Text variant="tab" color={statusColor}>
              {t(`chat.outbox.${status}`)}
            </Text>
          </>
        }
      />
      {errorCode && (
        <Column gap="none" align="flex-end">
          {/* ReadOnlyNotice already states this cause. */}
          {errorCode !== 'thread_read_only' && (
            <Text variant="caption" role="alert" align="right">
              {t([`errors.codes.${errorCode}`, 'errors.unknown'])}
            </Text>
          )}
          <Row gap="lg">
            <Button variant="link" label={t('ui.discard')} onPress={() => removeMessage(id)} />
            <Button variant="link" label={t('ui.retry')} onPress={() => retryMessage(message)} />
          </Row>
        </Column>
      )}
    </Column>
  );
}
