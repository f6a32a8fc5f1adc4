import { z } from 'zod/v3';

import { createFeeSchema } from '@/features/jobs/feeSchema';
import type { OfferRequest } from '@/types/api';

export const EXPIRY_MINUTE_OPTIONS = [15, 30, 60, 120] as const;
export const DEFAULT_EXPIRY_MINUTES = 120;
export const MAX_QUEUE_LENGTH = 5;

export type OfferTerms = Required<
  Pick<OfferRequest, 'feeMinor' | 'expiresInMinutes' | 'queuedPerformerIds'>
>;

/** `feeMinor` holds the typed text until the schema converts it. */
export type OfferFormValues = Omit<OfferTerms, 'feeMinor'> & { feeMinor: string };

export function createOfferSchema(
  currency: string,
): z.ZodType<OfferTerms, z.ZodTypeDef, OfferFormValues> {
  return z.object({
    feeMinor: createFeeSchema(currency),
    expiresInMinutes: z.number(),
    queuedPerformerIds: z.array(z.string()).max(MAX_QUEUE_LENGTH),
  });
}
