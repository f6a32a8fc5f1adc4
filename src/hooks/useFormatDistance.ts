import { formatDistance } from '@/utils/distance';

import { useCurrentUser } from './useCurrentUser';

/** Returns a formatter for the user's distance unit. */
export function useFormatDistance(): (distanceKm: number) => string {
  const { distanceUnit } = useCurrentUser();
  return (distanceKm) => formatDistance(distanceKm, distanceUnit);
}
