import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { showToast } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { createId } from '@/lib/createId';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { t } from '@/lib/i18n';
import { createReport } from '@/services/moderation';
import type { ReportReason, ReportRequest } from '@/types/api';
import type { SubmittableForm } from '@/types/forms';
import { longTextSchema } from '@/utils/schemas';

const reportSchema = z.object({
  reason: z.custom<ReportReason>(Boolean, t('moderation.reasonRequired')),
  details: longTextSchema,
});

type ReportValues = z.infer<typeof reportSchema>;
type ReportSubject = Pick<ReportRequest, 'userId' | 'jobId' | 'threadId'>;

export function useReportForm(
  subject: ReportSubject,
  onSent: () => void,
): SubmittableForm<ReportValues> {
  const [reportId, setReportId] = useState(createId);
  const form = useForm<ReportValues>({
    resolver: standardSchemaResolver(reportSchema),
    defaultValues: { details: '' },
  });
  const report = useApiMutation({
    mutationFn: createReport,
    onSuccess: () => {
      showToast({ message: t('moderation.reported') });
      onSent();
      form.reset();
      setReportId(createId());
    },
    onError: (error) => applyFieldErrors(form, error),
  });

  return {
    form,
    submit: form.handleSubmit((values) => report.mutate({ id: reportId, ...subject, ...values })),
    isSubmitting: report.isPending,
  };
}
