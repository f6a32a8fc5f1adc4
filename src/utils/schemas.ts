import { z } from 'zod/v3';

import { t } from '@/lib/i18n';

const MAX_NAME_LENGTH = 80;
const MAX_TEXT_LENGTH = 4000;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('ui.tooLong', { count: maxLength }));
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);

export const longTextSchema = createTextSchema(MAX_TEXT_LENGTH);
