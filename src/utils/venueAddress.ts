import { Platform } from 'react-native';

import type { VenueSnapshot } from '@/types/api';

type VenueLocation = Pick<VenueSnapshot, 'address' | 'town'>;

const POSTCODE_WORD_PATTERN = /\S*\d\S*/g;

/** Appends the town, unless one of the address's lines is already the town, postcode aside. */
export function formatVenueAddress({ address, town }: VenueLocation): string {
  if (!address) return town;
  const hasTown = address
    .split(/[,\n]/)
    .some(
      (line) => line.replace(POSTCODE_WORD_PATTERN, '').trim().toLowerCase() === town.toLowerCase(),
    );
  return hasTown ? address : `${address}, ${town}`;
}

/** Links to the phone's maps app by address, because venue coordinates are rounded to about 1 km. */
export function buildDirectionsUrl(venue: VenueLocation): string {
  const destination = encodeURIComponent(formatVenueAddress(venue));
  return Platform.OS === 'android'
    ? `geo:0,0?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
}
