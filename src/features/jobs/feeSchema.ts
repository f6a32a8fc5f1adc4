import { z } from 'zod/v3';

import { t } from '@/lib/i18n';
import { formatMoney, parseMoney } from '@/utils/money';

const MAX_FEE_MINOR = 1_000_000_000;

/** Parses a typed amount of `currency` into minor units. */
export function createFeeSchema(currency: string): z.ZodType<number, z.ZodTypeDef, string> {
  const maximum = formatMoney(MAX_FEE_MINOR, currency);
  return z
    .string()
    .trim()
    .min(1, t('jobs.fee.required'))
    .transform((text) => parseMoney(text, currency))
    .pipe(
      z
        .number({ message: t('jobs.fee.invalid') })
        .positive(t('jobs.fee.tooSmall'))
        .max(MAX_FEE_MINOR, t('jobs.fee.tooLarge', { maximum })),
    );
}
