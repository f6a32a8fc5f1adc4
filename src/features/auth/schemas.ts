import { z } from 'zod/v3';

import { t } from '@/lib/i18n';

export const CODE_LENGTH = 6;
const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, t('auth.errors.emailRequired'))
  .email(t('auth.errors.emailInvalid'));

export const currentPasswordSchema = z.string().min(1, t('auth.errors.passwordRequired'));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, t('auth.errors.passwordTooShort', { count: MIN_PASSWORD_LENGTH }))
  .max(MAX_PASSWORD_LENGTH, t('ui.tooLong', { count: MAX_PASSWORD_LENGTH }));

export const phoneNumberSchema = z.object({
  country: z.string(),
  phone: z.string().trim().min(1, t('auth.errors.phoneRequired')),
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const codeSchema = z.string().length(CODE_LENGTH, t('auth.errors.codeIncomplete'));

/** Texts for the server's field errors, for `applyFieldErrors`. */
export const verificationErrorOverrides = {
  phone: { messages: { invalid: t('auth.errors.phoneInvalid') } },
  code: {
    messages: { incorrect: t('auth.errors.codeIncorrect'), expired: t('auth.errors.codeExpired') },
  },
};
