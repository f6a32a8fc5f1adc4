import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TownPicker } from '@/components/TownPicker';
import { FormTextField } from '@/components/ui';

import type { VenueFormValues } from '../venueSchema';

export function VenueAddressFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<VenueFormValues>();
  const { field: townField, fieldState: townState } = useController({
    control,
    name: 'venue.town',
  });

  return (
    <>
      <FormTextField
        control={control}
        name="venue.name"
        label={t('venues.name')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('venue.address')}
      />
      <FormTextField
        control={control}
        name="venue.address"
        label={t('venues.address')}
        hint={t('venues.addressHint')}
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="done"
      />
      <TownPicker
        label={t('venues.town')}
        value={townField.value}
        onChange={townField.onChange}
        error={townState.error?.message}
      />
    </>
  );
}
