import { getActLabel, hasApplicationDeadline } from '@/features/jobs/jobLabels';
import { EMPTY_VENUE, toVenueRequest, toVenueValues } from '@/features/venues/venueSchema';
import type { Job, JobRequest, Venue } from '@/types/api';
import { formatMoneyInput } from '@/utils/money';

import type { JobFormOutput, JobFormValues } from './jobSchema';

export const EMPTY_JOB: JobFormValues = {
  venueId: null,
  venue: EMPTY_VENUE,
  saveVenue: null,
  date: '',
  startTime: '',
  endTime: '',
  endsNextDay: false,
  arrivalTime: '',
  applicationDeadlineDate: '',
  applicationDeadlineTime: '',
  actKind: null,
  skill: null,
  title: '',
  fee: '',
  currency: null,
  paymentTerms: '',
  bring: '',
  dressCode: '',
  notes: '',
};

/** Returns the chosen currency, else the venue's, else `homeCurrency` until there is a venue. */
export function resolveCurrency(
  { currency, venue }: Pick<JobFormValues, 'currency' | 'venue'>,
  homeCurrency: string,
): string {
  return currency ?? venue.town?.currency ?? homeCurrency;
}

export function toJobValues(job: Job): JobFormValues {
  // A deadline at the start is left empty, so that it moves with the start.
  const hasDeadline = hasApplicationDeadline(job);
  return {
    venueId: job.venueId ?? null,
    venue: toVenueValues({ ...job.venueSnapshot, timeZone: job.timeZone, currency: job.currency }),
    saveVenue: false,
    date: job.date,
    startTime: job.startTime,
    endTime: job.endTime,
    endsNextDay: job.endsNextDay,
    arrivalTime: job.arrivalTime ?? '',
    applicationDeadlineDate: hasDeadline ? job.applicationDeadlineDate : '',
    applicationDeadlineTime: hasDeadline ? job.applicationDeadlineTime : '',
    actKind: job.actKind,
    skill: job.skill ?? null,
    title: job.title,
    fee: formatMoneyInput(job.feeMinor, job.currency),
    currency: job.currency,
    paymentTerms: job.paymentTerms,
    bring: job.bring,
    dressCode: job.dressCode,
    notes: job.notes,
  };
}

/** Copies `job` without its date and deadline. `savedVenue` is newer than the job's snapshot. */
export function toDuplicateValues(job: Job, savedVenue?: Venue): JobFormValues {
  const values = toJobValues(job);
  const accessNotes = savedVenue?.accessNotes || values.venue.accessNotes;
  return {
    ...values,
    venue: savedVenue ? toVenueValues({ ...savedVenue, accessNotes }) : values.venue,
    title: job.title === getActLabel(job.actKind, job.skill) ? '' : job.title,
    date: '',
    applicationDeadlineDate: '',
    applicationDeadlineTime: '',
  };
}

export function toJobRequest(
  output: JobFormOutput,
  defaults: { homeCurrency: string; canSaveVenue: boolean },
): Omit<JobRequest, 'id'> {
  const { fee, applicationDeadlineDate, applicationDeadlineTime, ...fields } = output;
  return {
    ...fields,
    venueId: fields.venueId ?? undefined,
    venue: toVenueRequest(fields.venue),
    saveVenue: fields.saveVenue ?? defaults.canSaveVenue,
    skill: fields.skill ?? undefined,
    arrivalTime: fields.arrivalTime || undefined,
    feeMinor: fee,
    currency: resolveCurrency(fields, defaults.homeCurrency),
    ...(applicationDeadlineTime && {
      applicationDeadlineDate: applicationDeadlineDate || fields.date,
      applicationDeadlineTime,
    }),
  };
}
