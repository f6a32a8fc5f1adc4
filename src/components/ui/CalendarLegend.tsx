import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { formatDayMonth } from '@/utils/dates';

import { CalendarMarker } from './CalendarMarker';
import type { MonthGridProps } from './MonthGrid';
import { Row } from './Row';
import { Text } from './Text';

export interface LegendEntry {
  tone: Tone;
  label: string;
}

interface CalendarLegendProps extends Pick<MonthGridProps, 'month' | 'markers'> {
  entries: readonly LegendEntry[];
}

/** A screen reader hears each entry with the dates of `month` that have its marker. */
export function CalendarLegend({ entries, month, markers }: CalendarLegendProps): ReactElement {
  function describeEntry({ tone, label }: LegendEntry): string {
    const dates = Object.keys(markers).filter(
      (date) => date.startsWith(month) && markers[date]?.includes(tone),
    );
    return [label, ...dates.sort().map(formatDayMonth)].join(', ');
  }

  return (
    <Row wrap justify="center" gap="lg" style={styles.legend}>
      {entries.map((entry) => (
        <Row
          key={entry.label}
          accessible
          role="group"
          accessibilityLabel={describeEntry(entry)}
          gap="xs"
        >
          <CalendarMarker tone={entry.tone} />
          <Text variant="caption">{entry.label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { padding: spacing.sm, rowGap: spacing.xs },
});
