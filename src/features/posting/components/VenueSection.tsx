import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Notice, SectionHeading, Skeleton } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { VenueAddressFields } from '@/features/venues/components/VenueAddressFields';
import { useVenues } from '@/features/venues/hooks/useVenues';
import { EMPTY_VENUE, toVenueValues } from '@/features/venues/venueSchema';
import type { Venue } from '@/types/api';

import type { JobFormValues } from '../jobSchema';
import { SaveVenueSwitch } from './SaveVenueSwitch';
import { VenueSummary } from './VenueSummary';

export function VenueSection(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, clearErrors } = useFormContext<JobFormValues>();
  const venueId = useWatch({ control, name: 'venueId' });
  const [isEditingSavedVenue, setIsEditingSavedVenue] = useState(false);
  const [isNewVenueChosen, setIsNewVenueChosen] = useState(() => getValues('venue.name') !== '');
  const query = useVenues();
  const venues = query.data ?? [];
  const savedVenue = venues.find((venue) => venue.id === venueId);
  const isLoading = query.isPending && !query.isFetched;
  const isNewVenue = !savedVenue && !isLoading && (isNewVenueChosen || venues.length === 0);

  function selectVenue(venue: Venue | null): void {
    const options = { shouldDirty: true };
    const bring = getValues('bring');
    const nextVenue = venue ? toVenueValues(venue) : EMPTY_VENUE;
    // Access notes are kept only if they were typed before any venue was named.
    const typedNotes = getValues('venue.name') ? '' : getValues('venue.accessNotes');
    setValue('venueId', venue?.id ?? null, options);
    setValue('venue', { ...nextVenue, accessNotes: typedNotes || nextVenue.accessNotes }, options);
    setValue('saveVenue', null, options);
    // A list that the user typed is kept; one that the previous venue filled in is replaced.
    if (!bring || bring === savedVenue?.defaultBring) {
      setValue('bring', venue?.defaultBring ?? '', options);
    }
    clearErrors('venue');
    setIsNewVenueChosen(venue === null);
    setIsEditingSavedVenue(false);
  }

  return (
    <>
      <SectionHeading title={t('posting.sections.where')} />
      {isLoading && <Skeleton height={sizes.touchTarget} />}
      {query.isLoadingError && (
        <Notice action={{ label: t('ui.retry'), onPress: query.refetch }}>
          {t('posting.venuesError')}
        </Notice>
      )}
      {venues.length > 0 && (
        <ChipRow>
          {venues.map((venue) => (
            <Chip
              key={venue.id}
              label={venue.name}
              selectionRole="radio"
              isSelected={venue === savedVenue}
              onPress={() => venue !== savedVenue && selectVenue(venue)}
            />
          ))}
          {query.hasNextPage && (
            <Chip label={t('posting.moreVenues')} onPress={query.fetchNextPage} />
          )}
          <Chip
            icon={Plus}
            label={t('posting.newVenue')}
            selectionRole="radio"
            isSelected={isNewVenue}
            onPress={() => !isNewVenue && selectVenue(null)}
          />
        </ChipRow>
      )}
      {savedVenue && !isEditingSavedVenue && (
        <VenueSummary savedVenue={savedVenue} onEdit={() => setIsEditingSavedVenue(true)} />
      )}
      {(isNewVenue || isEditingSavedVenue) && <VenueAddressFields />}
      {isNewVenue && <SaveVenueSwitch />}
    </>
  );
}
