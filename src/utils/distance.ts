import { t } from '@/lib/i18n';
import type { DistanceUnit } from '@/types/api';

export interface Coordinates {
  lat: number;
  lng: number;
}

export const MAX_RADIUS_KM = 200;
export const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, miles: 1.609344 };

const EARTH_RADIUS_KM = 6371.0088;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(Math.sqrt(haversine), 1));
}

/** Rounds to whole units, since stored coordinates are only accurate to about a kilometre. */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const count = Math.round(distanceKm / KM_PER_UNIT[unit]);
  const distance = t(`format.${unit}`, { count: Math.max(count, 1) });
  return count === 0 ? t('format.lessThan', { distance }) : distance;
}
