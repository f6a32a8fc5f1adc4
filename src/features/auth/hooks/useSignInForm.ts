import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useApiMutation } from '@/hooks/useApiMutation';
import { getErrorMessage, hasErrorCode } from '@/lib/errors';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { logIn } from '@/services/auth';
import { startSession } from '@/stores/sessionStore';
import type { LoginRequest } from '@/types/api';
import type { SubmittableForm } from '@/types/forms';

import { currentPasswordSchema, emailSchema } from '../schemas';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function useSignInForm(): SubmittableForm<LoginRequest> {
  const form = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useApiMutation({
    mutationFn: logIn,
    onSuccess: startSession,
    onError: (error) => {
      if (!hasErrorCode(error, 'invalid_credentials', 'account_suspended')) {
        return applyFieldErrors(form, error);
      }
      form.setError('password', { message: getErrorMessage(error) });
      return true;
    },
  });

  return {
    form,
    submit: form.handleSubmit((request) => signIn.mutate(request)),
    isSubmitting: signIn.isPending,
  };
}
