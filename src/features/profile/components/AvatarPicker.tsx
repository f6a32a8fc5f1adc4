import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, Pressable, Text, type AvatarUser } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import { PhotoSourceSheet } from '@/features/photos/components/PhotoSourceSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { LocalPhoto } from '@/lib/device/types';

interface AvatarPickerProps {
  user: AvatarUser;
  size: number;
  /** A photo that is not uploaded yet. It covers the user's current one. */
  localUri?: string;
  onPick: (photo: LocalPhoto) => void;
  onRemove: () => void;
}

export function AvatarPicker({
  user,
  size,
  localUri,
  onPick,
  onRemove,
}: AvatarPickerProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const hasPhoto = Boolean(localUri ?? user.photoUrl);
  const label = t(hasPhoto ? 'profile.photo.change' : 'profile.photo.add');

  return (
    <>
      <Pressable accessibilityLabel={label} onPress={sheet.open} style={styles.button}>
        <View>
          <Avatar user={user} size={size} />
          {localUri ? (
            <Image source={localUri} alt="" style={[StyleSheet.absoluteFill, styles.preview]} />
          ) : null}
          <View style={styles.cameraBadge}>
            <Icon icon={Camera} size={16} color="onAccent" />
          </View>
        </View>
        <Text variant="bodyStrong" color="accent">
          {label}
        </Text>
      </Pressable>
      <PhotoSourceSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        isSquare
        onPick={onPick}
        onRemove={hasPhoto ? onRemove : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  preview: { borderRadius: radii.full },
  cameraBadge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
});
