import { z } from 'zod/v3';

import { t } from '@/lib/i18n';
import { nameSchema } from '@/utils/schemas';

const bankIdentifierSchema = z
  .string()
  .transform((text) => text.replace(/[\s.\-–]/g, '').toUpperCase());

export const payoutAccountSchema = z.object({
  accountHolder: nameSchema.min(1, t('payments.payoutAccount.accountHolderRequired')),
  accountNumber: bankIdentifierSchema.pipe(
    z.string().regex(/^[A-Z\d]{4,34}$/, t('payments.payoutAccount.accountNumberInvalid')),
  ),
  bankCode: bankIdentifierSchema.pipe(
    z.string().regex(/^[A-Z\d]{0,20}$/, t('errors.fields.invalid')),
  ),
});

export type PayoutAccountValues = z.infer<typeof payoutAccountSchema>;
