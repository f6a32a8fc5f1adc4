import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { sharedStyles } from './sharedStyles';
import { Text } from './Text';

interface ListRowProps {
  label: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  description?: string;
  value?: string | null;
  trailing?: ReactNode;
  onPress?: () => unknown;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function ListRow({
  label,
  icon,
  leading,
  description,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive,
  isBusy,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'secondary'} />}
      <View style={styles.labels}>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {value ? (
        <Text variant="caption" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isBusy && <ActivityIndicator aria-hidden color={colors.secondary} />}
      {hasChevron && !isBusy && <Icon icon={ChevronRight} size={18} />}
    </>
  );

  if (!onPress) return <View style={sharedStyles.listRow}>{content}</View>;
  return (
    <Pressable
      accessibilityLabel={[label, description, value].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={sharedStyles.listRow}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, paddingVertical: spacing.sm },
  value: { maxWidth: '50%', paddingVertical: spacing.sm },
});
