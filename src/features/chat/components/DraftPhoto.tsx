import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import type { LocalPhoto } from '@/features/photos/pickPhoto';

interface DraftPhotoProps {
  photo: LocalPhoto;
  onRemove: () => void;
}

export function DraftPhoto({ photo, onRemove }: DraftPhotoProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <Row>
        <Image source={photo.uri} accessibilityLabel={t('chat.photo')} style={styles.thumbnail} />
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
