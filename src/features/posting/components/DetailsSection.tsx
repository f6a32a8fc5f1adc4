import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, SectionHeading, TimeField } from '@/components/ui';
import { VenueNoteFields } from '@/features/venues/components/VenueNoteFields';

import { useScheduleField } from '../hooks/useScheduleField';
import type { JobFormValues } from '../jobSchema';

/** `isLocked` leaves only the fields that stay editable with an offer or a booking. */
export function DetailsSection({ isLocked }: { isLocked?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<JobFormValues>();
  const arrivalTime = useScheduleField('arrivalTime');
  const startTime = useScheduleField('startTime');

  return (
    <>
      <SectionHeading title={t('posting.sections.details')} />
      {!isLocked && (
        <TimeField
          {...arrivalTime}
          label={t('posting.arrivalTime')}
          placeholder={t('posting.optional')}
          initialTime={startTime.value}
          onClear={() => arrivalTime.onChange('')}
        />
      )}
      <FormTextField
        control={control}
        name="dressCode"
        label={t('posting.dressCode')}
        placeholder={t('posting.optional')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('bring')}
      />
      <VenueNoteFields />
      <FormTextField
        control={control}
        name="notes"
        label={t('posting.notes')}
        placeholder={t('posting.notesPlaceholder')}
        multiline
      />
    </>
  );
}
