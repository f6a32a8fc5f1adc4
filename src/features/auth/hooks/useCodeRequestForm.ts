import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod/v3';
import { shallow } from 'zustand/shallow';

import { showToast } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { t } from '@/lib/i18n';
import { getNow } from '@/stores/clockStore';
import type { SubmittableForm } from '@/types/forms';

import { verificationErrorOverrides } from '../schemas';

interface CodeRequestOptions<Values, Delivery> {
  schema: z.ZodType<Values>;
  defaultValues: DefaultValues<Values>;
  requestCode: (values: Values) => Promise<Delivery>;
}

/** The times are epoch milliseconds. */
export type SentCode<Delivery> = Delivery & { sentAt: number; resendAt: number };

interface CodeRequestForm<Values extends FieldValues, Delivery> extends SubmittableForm<Values> {
  /** Null while the recipient is being entered. */
  sentCode: SentCode<Delivery> | null;
  editRecipient: () => void;
}

/** A form that sends a six-digit code to a phone number or email. Submitting it again resends. */
export function useCodeRequestForm<
  Values extends FieldValues,
  Delivery extends { resendInSeconds: number },
>({
  schema,
  defaultValues,
  requestCode,
}: CodeRequestOptions<Values, Delivery>): CodeRequestForm<Values, Delivery> {
  const [lastRequest, setLastRequest] = useState<{
    values: Values;
    sentCode: SentCode<Delivery>;
  }>();
  const [isEditing, setIsEditing] = useState(true);
  const form = useForm<Values, unknown, Values>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const codeRequest = useApiMutation({
    mutationFn: requestCode,
    onSuccess: (delivery, values) => {
      const sentAt = getNow().getTime();
      const resendAt = sentAt + delivery.resendInSeconds * 1000;
      if (!isEditing) showToast({ message: t('auth.code.resent') });
      setLastRequest({ values, sentCode: { ...delivery, sentAt, resendAt } });
      setIsEditing(false);
    },
    onError: (error) => applyFieldErrors(form, error, verificationErrorOverrides),
  });

  const submit = form.handleSubmit((values) => {
    const isSameRecipient = lastRequest && shallow(lastRequest.values, values);
    // The server refuses an early resend, and the code that it already sent still works.
    if (isSameRecipient && getNow().getTime() < lastRequest.sentCode.resendAt) {
      setIsEditing(false);
    } else {
      codeRequest.mutate(values);
    }
  });

  return {
    form,
    submit,
    isSubmitting: codeRequest.isPending,
    sentCode: lastRequest && !isEditing ? lastRequest.sentCode : null,
    editRecipient: () => setIsEditing(true),
  };
}
