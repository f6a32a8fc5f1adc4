import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { queryKeys } from '@/constants/queryKeys';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { createId } from '@/lib/createId';
import { isRetryableError } from '@/lib/errors';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { queryClient } from '@/lib/queryClient';
import { createVenue, updateVenue } from '@/services/venues';
import type { Venue, VenueRequest } from '@/types/api';
import type { GuardedForm } from '@/types/forms';
import { goBack } from '@/utils/navigation';

import {
  EMPTY_VENUE,
  toVenueRequest,
  toVenueValues,
  venueFormSchema,
  type VenueFormOutput,
  type VenueFormValues,
} from '../venueSchema';
import { invalidateVenueList } from './useVenues';

/** Edits `savedVenue`, or creates a venue without one. */
export function useVenueForm(savedVenue?: Venue): GuardedForm<VenueFormValues, VenueFormOutput> {
  const { t } = useTranslation();
  const [newVenueId] = useState(createId);
  const form = useForm<VenueFormValues, unknown, VenueFormOutput>({
    resolver: standardSchemaResolver(venueFormSchema),
    values: {
      venue: savedVenue ? toVenueValues(savedVenue) : EMPTY_VENUE,
      bring: savedVenue?.defaultBring ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const mayExistRef = useRef(false);

  async function saveNewVenue(request: VenueRequest): Promise<Venue> {
    try {
      const venue = await createVenue(request);
      // A repeated `id` returns the venue of the earlier request, without the edits made since.
      return mayExistRef.current ? await updateVenue(request) : venue;
    } catch (error) {
      if (isRetryableError(error)) mayExistRef.current = true;
      throw error;
    }
  }

  const save = useApiMutation({
    mutationFn: savedVenue ? updateVenue : saveNewVenue,
    onSuccess: async (venue) => {
      queryClient.setQueryData(queryKeys.venues.detail(venue.id), venue);
      await invalidateVenueList();
      showToast({ message: t('venues.saved') });
      guard.leave(goBack);
    },
    onError: (error) =>
      applyFieldErrors(form, error, {
        name: { name: 'venue.name' },
        address: { name: 'venue.address' },
        accessNotes: { name: 'venue.accessNotes' },
        defaultBring: { name: 'bring' },
      }),
  });

  return {
    form,
    guard,
    submit: form.handleSubmit(({ venue, bring }) =>
      save.mutate({
        id: savedVenue?.id ?? newVenueId,
        ...toVenueRequest(venue),
        defaultBring: bring,
      }),
    ),
    isSubmitting: save.isPending,
  };
}
