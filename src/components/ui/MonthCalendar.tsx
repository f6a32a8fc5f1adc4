import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { addMonths, formatMonth } from '@/utils/dates';

import { CalendarMarker } from './CalendarMarker';
import { Card } from './Card';
import { Icon } from './Icon';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { Pressable } from './Pressable';
import { Row } from './Row';
import { Text } from './Text';

interface MonthCalendarProps extends MonthGridProps {
  onMonthChange: (month: string) => void;
  legend?: readonly { tone: Tone; label: string }[];
}

export function MonthCalendar({
  onMonthChange,
  legend,
  ...gridProps
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { month, minimumDate } = gridProps;
  const isFirstMonth = minimumDate?.startsWith(month) ?? false;

  return (
    <Card gap="none" style={styles.card}>
      <Row>
        <Pressable
          accessibilityLabel={t('ui.previousMonth')}
          disabled={isFirstMonth}
          onPress={() => onMonthChange(addMonths(month, -1))}
          style={styles.arrow}
        >
          <Icon icon={ChevronLeft} color={isFirstMonth ? 'borderStrong' : 'text'} />
        </Pressable>
        <Text variant="heading" role="heading" aria-live="polite" align="center" flex>
          {formatMonth(month)}
        </Text>
        <Pressable
          accessibilityLabel={t('ui.nextMonth')}
          onPress={() => onMonthChange(addMonths(month, 1))}
          style={styles.arrow}
        >
          <Icon icon={ChevronRight} color="text" />
        </Pressable>
      </Row>
      <MonthGrid key={month} {...gridProps} />
      {legend && (
        <Row wrap justify="center" gap="lg" style={styles.legend}>
          {legend.map(({ tone, label }) => (
            <Row key={label} gap="xs">
              <CalendarMarker tone={tone} />
              <Text variant="caption">{label}</Text>
            </Row>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  arrow: { alignItems: 'center', justifyContent: 'center' },
  legend: { padding: spacing.sm, rowGap: spacing.xs },
});
