import { z } from 'zod/v3';

import { t } from '@/lib/i18n';
import type { JobVenueRequest, Venue, VenueSnapshot } from '@/types/api';
import { createTextSchema, longTextSchema, nameSchema } from '@/utils/schemas';
import type { TownChoice } from '@/utils/towns';

const MAX_ADDRESS_LENGTH = 300;

/** The fields that the venue form and the job form share. */
export const venueFormSchema = z.object({
  venue: z.object({
    name: nameSchema.min(1, t('venues.errors.nameRequired')),
    address: createTextSchema(MAX_ADDRESS_LENGTH).min(1, t('venues.errors.addressRequired')),
    town: z
      .custom<TownChoice | null>()
      .refine((town) => town !== null, t('venues.errors.townRequired')),
    accessNotes: longTextSchema,
  }),
  bring: longTextSchema,
});

export type VenueFormValues = z.input<typeof venueFormSchema>;
export type VenueFormOutput = z.output<typeof venueFormSchema>;

export const EMPTY_VENUE: VenueFormValues['venue'] = {
  name: '',
  address: '',
  town: null,
  accessNotes: '',
};

export function toVenueValues(
  venue: VenueSnapshot & Pick<Venue, 'timeZone' | 'currency'>,
): VenueFormValues['venue'] {
  const { name, address = '', accessNotes = '', town, lat, lng, timeZone, currency } = venue;
  return { name, address, accessNotes, town: { name: town, lat, lng, timeZone, currency } };
}

export function toVenueRequest({ town, ...fields }: VenueFormOutput['venue']): JobVenueRequest {
  return { ...fields, lat: town.lat, lng: town.lng };
}
