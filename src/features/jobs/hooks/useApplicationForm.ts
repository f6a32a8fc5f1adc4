import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { showToast } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { createId } from '@/lib/createId';
import { ApiError } from '@/lib/errors';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { invalidateJobQueries } from '@/lib/queryClient';
import { createApplication } from '@/services/jobs';
import type { ApplicationRequest } from '@/types/api';
import type { SubmittableForm } from '@/types/forms';
import { longTextSchema } from '@/utils/schemas';

const applicationSchema = z.object({ message: longTextSchema });

type ApplicationValues = z.infer<typeof applicationSchema>;

/** Calls `onFinished` once the application is sent, or the job no longer accepts it. */
export function useApplicationForm(
  jobId: string,
  onFinished: () => void,
): SubmittableForm<ApplicationValues> {
  const { t } = useTranslation();
  const [applicationId, setApplicationId] = useState(createId);
  const form = useForm<ApplicationValues>({
    resolver: standardSchemaResolver(applicationSchema),
    defaultValues: { message: '' },
  });
  const apply = useApiMutation({
    mutationFn: (request: ApplicationRequest) => createApplication(jobId, request),
    onSuccess: async () => {
      await invalidateJobQueries();
      showToast({ message: t('jobs.apply.done') });
      onFinished();
      form.reset();
      setApplicationId(createId());
    },
    onError: (error) => {
      if (error instanceof ApiError && error.status === 409) onFinished();
      return applyFieldErrors(form, error);
    },
  });

  return {
    form,
    submit: form.handleSubmit((values) => apply.mutate({ id: applicationId, ...values })),
    isSubmitting: apply.isPending,
  };
}
