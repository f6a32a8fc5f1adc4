import { z } from 'zod/v3';

import { t } from '@/lib/i18n';

const bankIdentifier = z.string().transform((text) => text.replace(/[\s.\-–]/g, '').toUpperCase());

export const payoutAccountSchema = z.object({
  accountHolder: z
    .string()
    .trim()
    .min(1, t('payments.payoutAccount.accountHolderRequired'))
    .max(80, t('errors.fields.too_long')),
  accountNumber: bankIdentifier.pipe(
    z.string().regex(/^[A-Z\d]{4,34}$/, t('payments.payoutAccount.accountNumberInvalid')),
  ),
  bankCode: bankIdentifier.pipe(z.string().regex(/^[A-Z\d]{0,20}$/, t('errors.fields.invalid'))),
});

export type PayoutAccountValues = z.infer<typeof payoutAccountSchema>;
