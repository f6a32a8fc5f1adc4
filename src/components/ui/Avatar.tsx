import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarGradients, radii, sizes } from '@/constants/theme';
import { getInitials } from '@/utils/text';

import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

export interface AvatarUser {
  id: string;
  displayName: string;
  photoUrl?: string | null;
}

interface AvatarProps {
  user: AvatarUser;
  size?: number;
}

function getGradient(userId: string): readonly [string, string] {
  const checksum = Array.from(userId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarGradients[checksum % avatarGradients.length] ?? avatarGradients[0];
}

/** The initials stay under the photo, so they show while it loads and if it fails. */
export function Avatar({ user, size = sizes.touchTarget }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <LinearGradient
        colors={getGradient(user.id)}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Text
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(user.displayName)}
      </Text>
      {user.photoUrl ? (
        <RemoteImage path={user.photoUrl} alt="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
