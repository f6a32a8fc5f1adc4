import CalendarX from 'lucide-react-native/icons/calendar-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatDate, formatDayMonth } from '@/utils/dates';

import type { DateRange } from '../dateRanges';

interface DateRangeRowProps {
  range: DateRange;
  onRemove: () => void;
}

export function DateRangeRow({
  range: { firstDate, lastDate, dates },
  onRemove,
}: DateRangeRowProps): ReactElement {
  const { t } = useTranslation();
  const isSingleDate = dates.length === 1;
  const label = isSingleDate
    ? formatDate(firstDate)
    : t('availability.range', {
        firstDate: formatDayMonth(firstDate),
        lastDate: formatDayMonth(lastDate),
      });

  return (
    <View style={styles.row}>
      <ListRow
        icon={CalendarX}
        label={label}
        description={isSingleDate ? undefined : t('format.days', { count: dates.length })}
        trailing={
          <IconButton
            icon={X}
            accessibilityLabel={t('availability.remove', { dates: label })}
            onPress={onRemove}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});
