import { t } from '@/lib/i18n';
import type { UserSummary } from '@/types/api';

export type RatingTotals = Pick<UserSummary, 'ratingAvg' | 'ratingCount'>;

/** "Rated 4.8 out of 5 from 12 ratings", for screen readers. */
export function describeRating({ ratingAvg, ratingCount }: RatingTotals): string {
  return t('ui.rating.label', { average: ratingAvg.toFixed(1), count: ratingCount });
}
