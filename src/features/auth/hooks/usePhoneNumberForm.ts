import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { showToast } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { t } from '@/lib/i18n';
import { requestPhoneCode } from '@/services/auth';
import { getNow } from '@/stores/clockStore';
import type { SubmittableForm } from '@/types/forms';
import { getDeviceCountry } from '@/utils/locale';

import { verificationErrorOverrides } from '../schemas';

const DEFAULT_COUNTRY = 'GB';

const phoneNumberSchema = z.object({
  country: z.string(),
  phone: z.string().trim().min(1, t('auth.errors.phoneRequired')),
});

type PhoneNumberValues = z.infer<typeof phoneNumberSchema>;

/** `phone` is in E.164 format, and the times are epoch milliseconds. */
export interface SentCode {
  request: PhoneNumberValues;
  phone: string;
  resendAt: number;
  expiresAt: number;
}

interface PhoneNumberForm extends SubmittableForm<PhoneNumberValues> {
  /** Null while the number is being entered. */
  sentCode: SentCode | null;
  editNumber: () => void;
}

export function usePhoneNumberForm(): PhoneNumberForm {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEditing, setIsEditing] = useState(true);
  const form = useForm({
    resolver: standardSchemaResolver(phoneNumberSchema),
    defaultValues: { country: getDeviceCountry() ?? DEFAULT_COUNTRY, phone: '' },
  });
  const sendCode = useApiMutation({
    mutationFn: (request: PhoneNumberValues) => requestPhoneCode(request),
    onSuccess: ({ phone, resendInSeconds, expiresInSeconds }, request) => {
      const sentAt = getNow().getTime();
      if (!isEditing) showToast({ message: t('auth.code.resent') });
      setSentCode({
        request,
        phone,
        resendAt: sentAt + resendInSeconds * 1000,
        expiresAt: sentAt + expiresInSeconds * 1000,
      });
      setIsEditing(false);
    },
    onError: (error) => applyFieldErrors(form, error, verificationErrorOverrides),
  });

  const submit = form.handleSubmit((request) => {
    const isSameNumber =
      sentCode?.request.phone === request.phone && sentCode.request.country === request.country;
    // The server refuses an early resend, and the code that it already sent still works.
    if (isSameNumber && getNow().getTime() < sentCode.resendAt) {
      setIsEditing(false);
    } else {
      sendCode.mutate(request);
    }
  });

  return {
    form,
    submit,
    isSubmitting: sendCode.isPending,
    sentCode: isEditing ? null : sentCode,
    editNumber: () => setIsEditing(true),
  };
}
