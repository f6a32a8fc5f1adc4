import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { colors, sizes } from '@/constants/theme';
import { clamp } from '@/utils/numbers';

import { Row } from './Row';
import { Text } from './Text';

interface SliderFieldProps {
  label: string;
  valueLabel: string;
  /** An integer. */
  value: number;
  onChange: (value: number) => void;
  minimumValue: number;
  maximumValue: number;
  step: number;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Screen readers use the wrapper, because the native slider reports only a percentage. */
export function SliderField({
  label,
  valueLabel,
  onChange,
  ...sliderProps
}: SliderFieldProps): ReactElement {
  const { value, step, minimumValue, maximumValue } = sliderProps;

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const stepCount = Math.round(value / step) + (nativeEvent.actionName === 'increment' ? 1 : -1);
    onChange(clamp(stepCount * step, minimumValue, maximumValue));
  }

  return (
    <View>
      <Row aria-hidden justify="space-between">
        <Text variant="overline">{label}</Text>
        <Text variant="bodyStrong">{valueLabel}</Text>
      </Row>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        aria-valuenow={value}
        aria-valuetext={valueLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustValue}
      >
        <View aria-hidden>
          <Slider
            tapToSeek
            onValueChange={onChange}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.borderStrong}
            thumbTintColor={colors.text}
            style={styles.slider}
            {...sliderProps}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
