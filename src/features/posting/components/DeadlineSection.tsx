import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DateField, Field, Row, SectionHeading, TimeField } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatShortDay, toLocalDate } from '@/utils/dates';

import { useScheduleField } from '../hooks/useScheduleField';
import type { ScheduleValues } from '../jobSchema';

export function DeadlineSection(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [jobDate, startTime] = useWatch<ScheduleValues, ['date', 'startTime']>({
    name: ['date', 'startTime'],
  });
  const date = useScheduleField('applicationDeadlineDate');
  const { error, ...time } = useScheduleField('applicationDeadlineTime');
  const today = toLocalDate(now);

  function clearDeadline(): void {
    date.onChange('');
    time.onChange('');
  }

  return (
    <>
      <SectionHeading
        title={t('posting.deadline')}
        action={
          Boolean(date.value || time.value) && (
            <Button variant="link" label={t('posting.clearDeadline')} onPress={clearDeadline} />
          )
        }
      />
      <Field hint={t('posting.deadlineHint')} error={error}>
        <Row align="flex-start" gap="sm" wrap>
          <DateField
            {...date}
            label={t('posting.deadlineDate')}
            placeholder={t('posting.deadlineDatePlaceholder')}
            minimumDate={today}
            maximumDate={jobDate >= today ? jobDate : undefined}
            formatValue={(value) => formatShortDay(value, now)}
            flex
          />
          <TimeField
            {...time}
            label={t('posting.deadlineTime')}
            placeholder={t(date.value ? 'ui.chooseTime' : 'posting.deadlineTimePlaceholder')}
            initialTime={startTime}
            isInvalid={Boolean(error)}
            flex
          />
        </Row>
      </Field>
    </>
  );
}
