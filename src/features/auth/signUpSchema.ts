import { z } from 'zod/v3';

import {
  displayNameSchema,
  homeAreaSchema,
  rolesSchema,
  type HomeAreaValues,
  type RoleValues,
} from '@/features/profile/schemas';
import { t } from '@/lib/i18n';
import { getNow } from '@/stores/clockStore';
import type { SignUpRequest } from '@/types/api';
import { toLocalDate } from '@/utils/dates';

import { isAdult } from './age';
import { emailSchema, newPasswordSchema } from './schemas';

const identitySchema = z.object({
  displayName: displayNameSchema,
  dob: z
    .string()
    .min(1, t('auth.errors.dobRequired'))
    .refine((dob) => isAdult(dob, toLocalDate(getNow())), t('errors.fields.underage')),
});

const credentialsSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export type SignUpValues = z.input<typeof identitySchema> &
  Partial<z.input<typeof credentialsSchema>> &
  RoleValues &
  HomeAreaValues;

export const SIGN_UP_DEFAULT_VALUES: SignUpValues = {
  displayName: '',
  dob: '',
  email: '',
  password: '',
  roles: [],
  actKinds: [],
  skills: [],
  town: null,
  radiusKm: 25,
};

/** A `signupToken` from a verified phone number replaces the email and password. */
export function createSignUpSchema(
  signupToken?: string,
): z.ZodType<SignUpRequest, z.ZodTypeDef, SignUpValues> {
  const profileSchema = identitySchema.and(rolesSchema).and(homeAreaSchema);
  return signupToken
    ? profileSchema.transform((profile) => ({ ...profile, signupToken }))
    : profileSchema.and(credentialsSchema);
}
