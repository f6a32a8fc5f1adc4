import { z } from 'zod/v3';

import { t } from '@/lib/i18n';
import { disputeReasonValues, type DisputeReason } from '@/types/api';
import { longTextSchema } from '@/utils/schemas';

export const openDisputeSchema = z
  .object({
    reason: z.custom<DisputeReason>(
      (value) => disputeReasonValues.includes(value),
      t('bookings.dispute.open.reasonRequired'),
    ),
    description: longTextSchema,
  })
  .refine(({ reason, description }) => reason !== 'other' || description !== '', {
    path: ['description'],
    message: t('bookings.dispute.open.descriptionRequired'),
  });

export const contestDisputeSchema = z.object({
  response: longTextSchema.min(1, t('bookings.dispute.contest.responseRequired')),
});
