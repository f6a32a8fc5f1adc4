import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { sharedStyles } from './sharedStyles';
import { Text } from './Text';

interface ListRowProps {
  label: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  description?: string;
  /** Limits the label and the description each. */
  numberOfLines?: number;
  value?: string | null;
  trailing?: ReactNode;
  onPress?: () => unknown;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
}

/** A value that would leave the label less than this moves below it. */
const MIN_LABEL_WIDTH = 112;

export function ListRow({
  label,
  icon,
  leading,
  description,
  numberOfLines,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive,
  isBusy,
}: ListRowProps): ReactElement {
  const fontScale = useFontScale();
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'secondary'} />}
      <View style={styles.texts}>
        <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <Text color={isDestructive ? 'danger' : 'text'} numberOfLines={numberOfLines}>
            {label}
          </Text>
          {description ? (
            <Text variant="caption" numberOfLines={numberOfLines}>
              {description}
            </Text>
          ) : null}
        </View>
        {value ? <Text variant="caption">{value}</Text> : null}
      </View>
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
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
});
