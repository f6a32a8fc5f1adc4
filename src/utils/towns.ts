import type { Town } from '@/types/api';

/** A chosen location. One restored from a saved venue or home area has only the required fields. */
export type TownChoice = Pick<Town, 'name' | 'lat' | 'lng'> & Partial<Town>;

/** Distinguishes towns of the same name: "Isle of Wight, England, GB". */
export function formatTownArea({ county, region, country }: TownChoice): string {
  return [...new Set([county, region, country])].filter(Boolean).join(', ');
}
