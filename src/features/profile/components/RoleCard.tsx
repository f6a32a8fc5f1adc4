import { LinearGradient } from 'expo-linear-gradient';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Pressable, Row, Text } from '@/components/ui';
import { colors, gradients, radii, spacing } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
import type { Role } from '@/types/api';

interface RoleCardProps {
  userRole: Role;
  isSelected: boolean;
  onPress: () => void;
}

const roleIcons = { performer: MicVocal, booker: ClipboardList };

const MIN_WIDTH = 128;

export function RoleCard({ userRole, isSelected, onPress }: RoleCardProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const title = t(`profile.roleCards.${userRole}.title`);
  const description = t(`profile.roleCards.${userRole}.description`);

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.card, { flexBasis: MIN_WIDTH * fontScale }, isSelected && styles.selected]}
    >
      <LinearGradient
        colors={gradients[userRole]}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Row justify="space-between">
        <Icon icon={roleIcons[userRole]} size={28} color="text" />
        <Icon icon={isSelected ? CircleCheck : Circle} size={22} color="text" />
      </Row>
      <Column gap="xxs">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="text">
          {description}
        </Text>
      </Column>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.xl,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.background,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.text },
});
