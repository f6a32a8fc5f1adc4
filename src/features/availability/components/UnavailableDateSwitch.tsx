import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow } from '@/components/ui';

import { useSetUnavailableDates, useUnavailableDates } from '../hooks/useUnavailableDates';

export function UnavailableDateSwitch({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const unavailableDates = useUnavailableDates().data;
  const { mutate } = useSetUnavailableDates();
  if (!unavailableDates) return null;

  return (
    <RowGroup gap="sm">
      <SwitchRow
        label={t('availability.switchLabel')}
        description={t('availability.switchDescription')}
        value={unavailableDates.includes(date)}
        onValueChange={(isUnavailable) => mutate({ dates: [date], isUnavailable })}
      />
    </RowGroup>
  );
}
