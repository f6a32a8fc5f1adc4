import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';

import { Row } from './Row';
import { Text } from './Text';

interface SliderFieldProps {
  label: string;
  valueLabel: string;
  value: number;
  onChange: (value: number) => void;
  minimumValue: number;
  maximumValue: number;
  step: number;
}

export function SliderField({
  label,
  valueLabel,
  onChange,
  ...sliderProps
}: SliderFieldProps): ReactElement {
  return (
    <View>
      <Row justify="space-between">
        <Text variant="overline">{label}</Text>
        <Text variant="bodyStrong">{valueLabel}</Text>
      </Row>
      <Slider
        accessibilityLabel={label}
        aria-valuenow={sliderProps.value}
        aria-valuetext={valueLabel}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.text}
        style={styles.slider}
        {...sliderProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
