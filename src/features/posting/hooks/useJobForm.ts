import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { cacheJob } from '@/features/jobs/hooks/useJob';
import { invalidateVenueList, useCanSaveVenue } from '@/features/venues/hooks/useVenues';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { hasErrorCode } from '@/lib/errors';
import { applyFieldErrors } from '@/lib/fieldErrors';
import type { Job, JobRequest } from '@/types/api';
import type { GuardedForm } from '@/types/forms';

import { createJobSchema, type JobFormOutput, type JobFormValues } from '../jobSchema';
import { resolveCurrency, toJobRequest } from '../jobValues';

export interface JobForm extends GuardedForm<JobFormValues, JobFormOutput> {
  hasVersionConflict: boolean;
}

interface JobFormOptions<Result> {
  /** When these change, the form adopts them in every field that the user has not edited. */
  values: JobFormValues;
  saveJob: (request: Omit<JobRequest, 'id'>) => Promise<Result>;
  /** Runs with the leave guard lifted, so it may navigate. */
  onSaved: (result: Result) => void;
}

export function useJobForm<Result extends { job: Job }>({
  values,
  saveJob,
  onSaved,
}: JobFormOptions<Result>): JobForm {
  const { t } = useTranslation();
  const homeCurrency = useCurrentUser().currency;
  const canSaveVenue = useCanSaveVenue();
  const form = useForm<JobFormValues, unknown, JobFormOutput>({
    values,
    resetOptions: { keepDirtyValues: true },
    mode: 'onTouched',
    resolver: (input, context, options) => {
      const schema = createJobSchema(resolveCurrency(input, homeCurrency));
      return standardSchemaResolver(schema)(input, context, options);
    },
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  const save = useApiMutation({
    mutationFn: saveJob,
    onSuccess: (result) => {
      cacheJob(result.job);
      void invalidateVenueList();
      guard.leave(() => onSaved(result));
    },
    onError: (error) => {
      if (hasErrorCode(error, 'version_conflict')) return true;
      return (
        hasErrorCode(error, 'validation_failed') &&
        applyFieldErrors(form, error, {
          feeMinor: { name: 'fee' },
          startTime: { messages: { in_past: t('posting.errors.startInPast') } },
        })
      );
    },
  });

  return {
    form,
    guard,
    submit: form.handleSubmit((output) =>
      save.mutate(toJobRequest(output, { homeCurrency, canSaveVenue })),
    ),
    isSubmitting: save.isPending,
    hasVersionConflict: hasErrorCode(save.error, 'version_conflict'),
  };
}
