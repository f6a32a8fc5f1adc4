import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { showToast } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { setCurrentUser } from '@/hooks/useCurrentUser';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { createId } from '@/lib/createId';
import { getErrorMessage, hasErrorCode } from '@/lib/errors';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { t } from '@/lib/i18n';
import { invalidateJobQueries } from '@/lib/queryClient';
import { setPayoutAccount } from '@/services/payments';
import type { GuardedForm } from '@/types/forms';
import { goBack } from '@/utils/navigation';

import { payoutAccountSchema, type PayoutAccountValues } from '../schemas';

export function usePayoutAccountForm(): GuardedForm<PayoutAccountValues> {
  const form = useForm<PayoutAccountValues>({
    resolver: standardSchemaResolver(payoutAccountSchema),
    defaultValues: { accountHolder: '', accountNumber: '', bankCode: '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const [requestIds] = useState(() => new Map<string, string>());

  const save = useApiMutation({
    mutationFn: setPayoutAccount,
    onSuccess: (user) => {
      setCurrentUser(user);
      void invalidateJobQueries();
      showToast({ message: t('payments.payoutAccount.saved') });
      guard.leave(goBack);
    },
    onError: (error) => {
      if (!hasErrorCode(error, 'payout_account_rejected')) return applyFieldErrors(form, error);
      requestIds.clear();
      form.setError('accountNumber', { message: getErrorMessage(error) });
      return true;
    },
  });

  // The id is the provider's idempotency key: the same details reuse it, and edited ones must not.
  function saveValues(values: PayoutAccountValues): void {
    const valuesKey = JSON.stringify(values);
    const id = requestIds.get(valuesKey) ?? createId();
    requestIds.set(valuesKey, id);
    save.mutate({ id, ...values });
  }

  return { form, guard, isSubmitting: save.isPending, submit: form.handleSubmit(saveValues) };
}
