import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useDependencies } from '@/lib/dependencies';
import type { LocalPhoto } from '@/lib/device/types';

interface DraftPhotoProps {
  photo: LocalPhoto;
  onRemove: () => void;
}

export function DraftPhoto({ photo, onRemove }: DraftPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { photoStore } = useDependencies();

  return (
    <Card style={styles.card}>
      <Row>
        <Image
          accessible
          source={photoStore.getPhotoUri(photo)}
          accessibilityLabel={t('chat.photo')}
          style={styles.thumbnail}
        />
        <Text variant="caption" flex>
          {t('chat.photoAttached')}
        </Text>
        <IconButton icon={X} accessibilityLabel={t('photos.removePhoto')} onPress={onRemove} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  thumbnail: { width: 56, height: 56, borderRadius: radii.input },
});
