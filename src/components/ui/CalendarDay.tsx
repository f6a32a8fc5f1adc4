import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type Tone } from '@/constants/theme';
import { MAX_ROW_FONT_SCALE } from '@/hooks/useFontScale';

import { CalendarMarker } from './CalendarMarker';
import { Row } from './Row';
import { Text } from './Text';

interface CalendarDayProps {
  date: string;
  today: string;
  label: string;
  isSelected: boolean;
  markers?: readonly Tone[];
}

const MAX_MARKER_COUNT = 3;

export function CalendarDay({
  date,
  today,
  label,
  isSelected,
  markers = [],
}: CalendarDayProps): ReactElement {
  return (
    <View
      testID={`calendar-day-${date}`}
      style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={date < today && !isSelected ? 'muted' : 'text'}
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
      >
        {label}
      </Text>
      <Row gap="xxs" style={styles.markers}>
        {[...new Set(markers)].slice(0, MAX_MARKER_COUNT).map((tone) => (
          <CalendarMarker key={tone} tone={tone} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1,
    borderRadius: radii.input,
  },
  today: { borderWidth: 1, borderColor: colors.borderStrong },
  selected: { borderWidth: 1, borderColor: colors.accent, backgroundColor: tones.accent.fill },
  markers: { height: 10 },
});
