import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod/v3';

import { showToast } from '@/components/ui';
import { useUpdateUser } from '@/features/profile/hooks/useUpdateUser';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { t } from '@/lib/i18n';
import type { UpdateUserRequest } from '@/types/api';
import type { GuardedForm } from '@/types/forms';
import { goBack } from '@/utils/navigation';

interface SettingsFormOptions<Values> {
  schema: z.ZodType<UpdateUserRequest, z.ZodTypeDef, Values>;
  defaultValues: DefaultValues<Values>;
  savedMessage: string;
}

/** A form that saves to the current user and then closes its screen. */
export function useSettingsForm<Values extends FieldValues>({
  schema,
  defaultValues,
  savedMessage,
}: SettingsFormOptions<Values>): GuardedForm<Values, UpdateUserRequest> {
  const form = useForm<Values, unknown, UpdateUserRequest>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const updateUser = useUpdateUser({
    onSuccess: () => {
      showToast({ message: savedMessage });
      guard.leave(goBack);
    },
    onError: (error) => applyFieldErrors(form, error),
  });
  const submit = form.handleSubmit(
    (request) => updateUser.mutate(request),
    // The invalid field may be scrolled out of view.
    () => showToast({ message: t('settings.invalidForm'), tone: 'danger' }),
  );

  return { form, guard, submit, isSubmitting: updateUser.isPending };
}
