import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { showToast } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { t } from '@/lib/i18n';
import { requestPasswordReset } from '@/services/auth';
import { getNow } from '@/stores/clockStore';
import type { SubmittableForm } from '@/types/forms';

import { emailSchema } from '../schemas';

interface ResetRequestForm extends SubmittableForm<{ email: string }> {
  /** Null while the email is being entered. `resendAt` is in epoch milliseconds. */
  sentCode: { email: string; resendAt: number } | null;
  editEmail: () => void;
}

const RESEND_DELAY_MS = 60_000;
const resetRequestSchema = z.object({ email: emailSchema });

export function useResetRequestForm(initialEmail: string): ResetRequestForm {
  const [sentCode, setSentCode] = useState<ResetRequestForm['sentCode']>(null);
  const form = useForm({
    resolver: standardSchemaResolver(resetRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const sendCode = useApiMutation({
    mutationFn: requestPasswordReset,
    onSuccess: (_, email) => {
      if (sentCode) showToast({ message: t('auth.code.resent') });
      setSentCode({ email, resendAt: getNow().getTime() + RESEND_DELAY_MS });
    },
    onError: (error) => applyFieldErrors(form, error),
  });

  return {
    form,
    submit: form.handleSubmit(({ email }) => sendCode.mutate(email)),
    isSubmitting: sendCode.isPending,
    sentCode,
    editEmail: () => setSentCode(null),
  };
}
