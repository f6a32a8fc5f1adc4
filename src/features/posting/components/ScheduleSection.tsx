import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChipSelect,
  DateField,
  FieldError,
  Notice,
  Row,
  SectionHeading,
  SwitchRow,
  TimeField,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { addDays, formatDayHeading, formatShortDay, toLocalDate } from '@/utils/dates';

import { useScheduleField } from '../hooks/useScheduleField';
import type { JobFormValues } from '../jobSchema';
import { getSuggestedDates } from '../suggestedDates';

const MAX_DAYS_AHEAD = 365;

export function ScheduleSection({ sourceDate }: { sourceDate?: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const homeTimeZone = useCurrentUser().timeZone;
  const town = useWatch<JobFormValues, 'venue.town'>({ name: 'venue.town' });
  const date = useScheduleField('date');
  const { error: startError, ...startTime } = useScheduleField('startTime');
  const { error: endError, ...endTime } = useScheduleField('endTime');
  const endsNextDay = useScheduleField('endsNextDay');
  const today = toLocalDate(now);
  const isInOtherZone = town !== null && town.timeZone !== homeTimeZone;

  return (
    <>
      <SectionHeading title={t('posting.sections.when')} />
      <DateField
        {...date}
        label={t('posting.date')}
        // It may still be the previous day at a venue further west.
        minimumDate={isInOtherZone ? addDays(today, -1) : today}
        maximumDate={addDays(today, MAX_DAYS_AHEAD)}
        initialDate={today}
        formatValue={(value) => formatDayHeading(value, now)}
      />
      <ChipSelect
        layout="scroll"
        options={getSuggestedDates(now, startTime.value, sourceDate).map((value) => ({
          value,
          label: formatShortDay(value, now),
        }))}
        value={date.value}
        onChange={date.onChange}
      />
      <Row align="flex-start" gap="sm" wrap>
        <TimeField
          {...startTime}
          label={t('posting.startTime')}
          isInvalid={Boolean(startError)}
          flex
        />
        <TimeField
          {...endTime}
          label={t('posting.endTime')}
          initialTime={startTime.value}
          isInvalid={Boolean(endError)}
          flex
        />
      </Row>
      <FieldError message={startError ?? endError} />
      {isInOtherZone && (
        <Notice tone="neutral" icon={Globe}>
          {t('posting.venueTime', { town: town.name })}
        </Notice>
      )}
      <SwitchRow
        label={t('posting.endsNextDay')}
        value={endsNextDay.value}
        onValueChange={endsNextDay.onChange}
      />
    </>
  );
}
