import { z } from 'zod/v3';

import { t } from '@/lib/i18n';
import type { ActKind, Role, Skill } from '@/types/api';
import { longTextSchema, nameSchema } from '@/utils/schemas';
import type { TownChoice } from '@/utils/towns';
import { isWebUrl, normalizeUrl } from '@/utils/urls';

export const MAX_RECORDING_COUNT = 5;
const MAX_URL_LENGTH = 500;
const MAX_SKILL_COUNT = 30;

export const displayNameSchema = nameSchema.min(1, t('profile.fields.nameRequired'));

export const rolesSchema = z
  .object({
    roles: z.array(z.custom<Role>()).min(1, t('profile.fields.roleRequired')),
    actKinds: z.array(z.custom<ActKind>()),
    skills: z
      .array(z.custom<Skill>())
      .max(MAX_SKILL_COUNT, t('profile.fields.tooManySkills', { count: MAX_SKILL_COUNT })),
  })
  .refine(({ roles, actKinds }) => !roles.includes('performer') || actKinds.length > 0, {
    path: ['actKinds'],
    message: t('profile.fields.actRequired'),
  })
  .transform((values) =>
    values.roles.includes('performer') ? values : { ...values, actKinds: [], skills: [] },
  );

export type RoleValues = z.input<typeof rolesSchema>;

export const homeAreaSchema = z
  .object({
    town: z
      .custom<TownChoice | null>()
      .pipe(z.custom<TownChoice>(Boolean, t('profile.fields.townRequired'))),
    radiusKm: z.number(),
  })
  .transform(({ town, radiusKm }) => ({ homeLat: town.lat, homeLng: town.lng, radiusKm }));

export type HomeAreaValues = z.input<typeof homeAreaSchema>;

const recordingUrlSchema = z
  .string()
  .transform(normalizeUrl)
  .refine((url) => url === '' || isWebUrl(url), t('profile.recordings.invalid'))
  .refine((url) => url.length <= MAX_URL_LENGTH, t('ui.tooLong', { count: MAX_URL_LENGTH }));

export const profileSchema = z
  .object({
    displayName: displayNameSchema,
    bio: longTextSchema,
    recordings: z.array(z.object({ url: recordingUrlSchema })),
  })
  .and(rolesSchema)
  .transform(({ recordings, ...profile }) => ({
    ...profile,
    recordingUrls: recordings.map(({ url }) => url).filter(Boolean),
  }));

export type ProfileValues = z.input<typeof profileSchema>;
