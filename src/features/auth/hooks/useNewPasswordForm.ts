import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { showToast } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { t } from '@/lib/i18n';
import { resetPassword } from '@/services/auth';
import { startSession } from '@/stores/sessionStore';
import type { SubmittableForm } from '@/types/forms';

import { codeSchema, newPasswordSchema, verificationErrorOverrides } from '../schemas';

const resetSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export function useNewPasswordForm(email: string): SubmittableForm<z.infer<typeof resetSchema>> {
  const form = useForm({
    resolver: standardSchemaResolver(resetSchema),
    defaultValues: { code: '', password: '' },
  });
  const reset = useApiMutation({
    mutationFn: resetPassword,
    onSuccess: (session) => {
      startSession(session);
      showToast({ message: t('auth.reset.done') });
    },
    onError: (error) => applyFieldErrors(form, error, verificationErrorOverrides),
  });

  return {
    form,
    submit: form.handleSubmit((values) => reset.mutate({ email, ...values })),
    isSubmitting: reset.isPending,
  };
}
