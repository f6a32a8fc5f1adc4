import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '@/constants/theme';

/** Each tone has its own shape, so that color alone never carries the status. */
export function CalendarMarker({ tone }: { tone: Tone }): ReactElement {
  return <View testID={`calendar-marker-${tone}`} style={styles[tone]} />;
}

const styles = StyleSheet.create({
  success: { width: 7, height: 7, borderRadius: radii.full, backgroundColor: tones.success.color },
  warning: {
    width: 6,
    height: 6,
    transform: [{ rotate: '45deg' }],
    backgroundColor: tones.warning.color,
  },
  info: {
    width: 7,
    height: 7,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: tones.info.color,
  },
  accent: { width: 6, height: 6, backgroundColor: tones.accent.color },
  danger: { width: 3, height: 8, backgroundColor: tones.danger.color },
  neutral: { width: 7, height: 2, backgroundColor: tones.neutral.color },
});
