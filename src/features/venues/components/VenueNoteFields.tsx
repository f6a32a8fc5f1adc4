import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

import type { VenueFormValues } from '../venueSchema';

export function VenueNoteFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<VenueFormValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="bring"
        label={t('venues.bring')}
        placeholder={t('venues.bringPlaceholder')}
        multiline
      />
      <FormTextField
        control={control}
        name="venue.accessNotes"
        label={t('venues.accessNotes')}
        placeholder={t('venues.accessNotesPlaceholder')}
        hint={t('venues.addressHint')}
        multiline
      />
    </>
  );
}
