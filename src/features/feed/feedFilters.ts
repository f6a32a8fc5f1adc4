import dayjs from 'dayjs';

import type { JobSearchParams } from '@/services/jobs';
import { skillValues, type ActKind, type Skill } from '@/types/api';
import { filterSkills } from '@/utils/acts';
import { addDays } from '@/utils/dates';
import { MAX_RADIUS_KM, type Coordinates } from '@/utils/distance';

export const DATE_PRESETS = ['any', 'today', 'weekend'] as const;

export type DateRange = Pick<JobSearchParams, 'dateFrom' | 'dateTo'>;

export interface FeedFilters {
  /** A preset is resolved for each request, so that it follows the current date. */
  dates: (typeof DATE_PRESETS)[number] | DateRange;
  /** Null stands for the radius in the user's profile. */
  radiusKm: number | null;
  minFeeMinor: number;
  actKinds: ActKind[];
  /** Unless empty, hides the jobs that ask for another skill. */
  skills: Skill[];
}

type ActFilters = Pick<FeedFilters, 'actKinds' | 'skills'>;

export const DEFAULT_FILTERS: FeedFilters = {
  dates: 'any',
  radiusKm: null,
  minFeeMinor: 0,
  actKinds: [],
  skills: [],
};

const RADIUS_STEPS_KM = [25, 50, 100, MAX_RADIUS_KM];
const DEFAULT_MAX_FEE_MINOR = 50_000;

/** The weekend runs from Friday to Sunday, without the days before `today`. */
export function resolveDateRange(dates: FeedFilters['dates'], today: string): DateRange {
  if (dates === 'any') return {};
  if (dates === 'today') return { dateFrom: today, dateTo: today };
  if (dates !== 'weekend') return dates;

  const daysUntilSunday = (7 - dayjs(today).day()) % 7;
  return {
    dateFrom: addDays(today, Math.max(daysUntilSunday - 2, 0)),
    dateTo: addDays(today, daysUntilSunday),
  };
}

/** Returns the filters for a performer's acts. An act kind without skills matches all of its skills. */
export function toActFilters({ actKinds, skills }: ActFilters): ActFilters {
  if (skills.length === 0) return { actKinds, skills };
  const unrefinedActKinds = actKinds.filter(
    (actKind) => filterSkills(skills, [actKind]).length === 0,
  );
  return { actKinds, skills: [...skills, ...filterSkills(skillValues, unrefinedActKinds)] };
}

/** Counts the filters that hide jobs within the radius. */
export function countActiveFilters({ dates, minFeeMinor, actKinds }: FeedFilters): number {
  return [dates !== 'any', minFeeMinor > 0, actKinds.length > 0].filter(Boolean).length;
}

/** The server substitutes the user's home, radius and currency for omitted parameters. */
export function toSearchParams(
  filters: FeedFilters,
  origin: Coordinates | null,
  today: string,
): JobSearchParams {
  return {
    ...resolveDateRange(filters.dates, today),
    ...(origin && { lat: origin.lat, lng: origin.lng }),
    ...(filters.radiusKm !== null && { radiusKm: filters.radiusKm }),
    ...(filters.minFeeMinor > 0 && { minFeeMinor: filters.minFeeMinor }),
    ...(filters.actKinds.length > 0 && { actKind: filters.actKinds }),
    ...(filters.skills.length > 0 && { skill: filters.skills }),
  };
}

/** Returns undefined at the maximum radius. */
export function getWiderRadiusKm(radiusKm: number): number | undefined {
  return RADIUS_STEPS_KM.find((stepKm) => stepKm > radiusKm);
}

/** Returns a round slider maximum that covers `feesMinor`, whose scale depends on the currency. */
export function getMaxFeeMinor(feesMinor: readonly number[]): number {
  const highestFeeMinor = Math.max(DEFAULT_MAX_FEE_MINOR, ...feesMinor);
  const powerOfTen = 10 ** Math.ceil(Math.log10(highestFeeMinor));
  return highestFeeMinor <= powerOfTen / 2 ? powerOfTen / 2 : powerOfTen;
}
