import { z } from 'zod/v3';

import { createFeeSchema } from '@/features/jobs/feeSchema';
import { venueFormSchema } from '@/features/venues/venueSchema';
import { t } from '@/lib/i18n';
import type { ActKind, Skill } from '@/types/api';
import { createTextSchema, longTextSchema, nameSchema } from '@/utils/schemas';

const MAX_DRESS_CODE_LENGTH = 200;

// Dates (YYYY-MM-DD) and times (HH:MM) compare as strings, and are empty until picked. Rules that
// depend on the venue's zone, such as a start in the past, are the server's.
const scheduleSchema = z
  .object({
    date: z.string().min(1, t('posting.errors.dateRequired')),
    startTime: z.string().min(1, t('posting.errors.startRequired')),
    endTime: z.string().min(1, t('posting.errors.endRequired')),
    endsNextDay: z.boolean(),
    arrivalTime: z.string(),
    applicationDeadlineDate: z.string(),
    applicationDeadlineTime: z.string(),
  })
  .refine(({ startTime, endTime, endsNextDay }) => !endTime || endsNextDay || endTime > startTime, {
    path: ['endTime'],
    message: t('posting.errors.endNotAfterStart'),
  })
  .refine(
    ({ startTime, endTime, endsNextDay }) => !startTime || !endsNextDay || endTime <= startTime,
    {
      path: ['endTime'],
      message: t('posting.errors.durationTooLong'),
    },
  )
  .refine((values) => !values.applicationDeadlineDate || values.applicationDeadlineTime, {
    path: ['applicationDeadlineTime'],
    message: t('posting.errors.deadlineTimeRequired'),
  })
  .refine(
    ({ date, startTime, applicationDeadlineDate, applicationDeadlineTime }) =>
      !date ||
      !startTime ||
      `${applicationDeadlineDate || date}T${applicationDeadlineTime}` <= `${date}T${startTime}`,
    { path: ['applicationDeadlineTime'], message: t('posting.errors.deadlineAfterStart') },
  );

const detailsSchema = venueFormSchema.extend({
  venueId: z.string().nullable(),
  /** Null saves the venue if the plan allows it. */
  saveVenue: z.boolean().nullable(),
  actKind: z
    .custom<ActKind | null>()
    .refine((actKind) => actKind !== null, t('posting.errors.actRequired')),
  skill: z.custom<Skill | null>(),
  title: nameSchema,
  /** Null stands for the currency of the venue's country. */
  currency: z.string().nullable(),
  paymentTerms: longTextSchema,
  dressCode: createTextSchema(MAX_DRESS_CODE_LENGTH),
  notes: longTextSchema,
});

export type ScheduleValues = z.infer<typeof scheduleSchema>;
export type JobFormValues = ScheduleValues & z.input<typeof detailsSchema> & { fee: string };
export type JobFormOutput = ScheduleValues & z.output<typeof detailsSchema> & { fee: number };

/** An intersection, so that the schedule's rules run while other fields are still invalid. */
export function createJobSchema(
  currency: string,
): z.ZodType<JobFormOutput, z.ZodTypeDef, JobFormValues> {
  return scheduleSchema.and(detailsSchema.extend({ fee: createFeeSchema(currency) }));
}
