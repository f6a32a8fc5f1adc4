import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { showToast } from '@/components/ui';
import { currentPasswordSchema, newPasswordSchema } from '@/features/auth/schemas';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { t } from '@/lib/i18n';
import { changePassword } from '@/services/account';
import type { ChangePasswordRequest } from '@/types/api';
import type { GuardedForm } from '@/types/forms';
import { goBack } from '@/utils/navigation';

const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function useChangePasswordForm(): GuardedForm<ChangePasswordRequest> {
  const form = useForm({
    resolver: standardSchemaResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const change = useApiMutation({
    mutationFn: changePassword,
    onSuccess: () => {
      showToast({ message: t('settings.password.changed') });
      guard.leave(goBack);
    },
    onError: (error) =>
      applyFieldErrors(form, error, {
        currentPassword: { messages: { incorrect: t('settings.password.incorrect') } },
      }),
  });

  return {
    form,
    guard,
    submit: form.handleSubmit((request) => change.mutate(request)),
    isSubmitting: change.isPending,
  };
}
