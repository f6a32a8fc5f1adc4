import { get, type FieldErrors, type FieldPath } from 'react-hook-form';

import { t } from '@/lib/i18n';

import { createJobSchema, type JobFormValues } from './jobSchema';

/** In the order of the form. */
const FIELD_NAMES: [path: FieldPath<JobFormValues>, name: string][] = [
  ['venue.name', t('posting.fieldNames.venue')],
  ['venue.address', t('posting.fieldNames.address')],
  ['venue.town', t('posting.fieldNames.town')],
  ['date', t('posting.fieldNames.date')],
  ['startTime', t('posting.fieldNames.times')],
  ['endTime', t('posting.fieldNames.times')],
  ['actKind', t('posting.fieldNames.act')],
  ['title', t('posting.fieldNames.title')],
  ['fee', t('posting.fieldNames.fee')],
  ['paymentTerms', t('posting.fieldNames.paymentTerms')],
  ['applicationDeadlineTime', t('posting.fieldNames.deadline')],
  ['arrivalTime', t('posting.fieldNames.arrivalTime')],
  ['dressCode', t('posting.fieldNames.dressCode')],
  ['bring', t('posting.fieldNames.bring')],
  ['venue.accessNotes', t('posting.fieldNames.accessNotes')],
  ['notes', t('posting.fieldNames.notes')],
];

function joinFieldNames(fields: typeof FIELD_NAMES): string {
  return [...new Set(fields.map(([, name]) => name))].join(', ');
}

/**
 * Names the fields that prevent submitting, or returns null if none does. Invalid values come
 * before missing ones. `errors` adds the fields that the server rejected.
 */
export function getValidationSummary(
  values: JobFormValues,
  currency: string,
  errors: FieldErrors<JobFormValues> = {},
): string | null {
  const issues = createJobSchema(currency).safeParse(values).error?.issues ?? [];
  const issuePaths = issues
    .map(({ path }) => path.join('.'))
    // Until the venue has a name, "venue" stands for its address and town too.
    .filter((path) => values.venue.name || !['venue.address', 'venue.town'].includes(path));
  const failedFields = FIELD_NAMES.filter(
    ([path]) => issuePaths.includes(path) || get(errors, path),
  );
  if (failedFields.length === 0) return null;

  const invalidFields = failedFields.filter(([path]) => get(values, path));
  return invalidFields.length > 0
    ? t('posting.invalidFields', { fields: joinFieldNames(invalidFields) })
    : t('posting.missingFields', { fields: joinFieldNames(failedFields) });
}
