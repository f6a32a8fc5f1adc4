import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import type { SelectOption } from './Chip';
import { Pressable } from './Pressable';
import { Row } from './Row';
import { sharedStyles } from './sharedStyles';
import { TAB_ROLE } from './tabRole';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Row
      gap="none"
      align="stretch"
      role="tablist"
      accessibilityLabel={accessibilityLabel}
      style={sharedStyles.card}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onAccent' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.input, overflow: 'hidden' },
  selected: { backgroundColor: colors.accent },
});
