import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useApiMutation } from '@/hooks/useApiMutation';
import { applyFieldErrors } from '@/lib/fieldErrors';
import type { CodeDelivery, VerifyPhoneRequest } from '@/types/api';
import type { SubmittableForm } from '@/types/forms';

import { codeSchema, verificationErrorOverrides } from '../schemas';

export interface PhoneVerifier<Result> {
  verifyCode: (request: VerifyPhoneRequest) => Promise<Result>;
  onVerified: (result: Result, formattedPhone: string) => void;
}

const phoneCodeSchema = z.object({ code: codeSchema });

export function usePhoneCodeForm<Result>(
  { phone, formattedPhone }: CodeDelivery,
  { verifyCode, onVerified }: PhoneVerifier<Result>,
): SubmittableForm<{ code: string }> {
  const form = useForm({
    resolver: standardSchemaResolver(phoneCodeSchema),
    defaultValues: { code: '' },
  });
  const verification = useApiMutation({
    mutationFn: verifyCode,
    onSuccess: (result) => onVerified(result, formattedPhone),
    onError: (error) => applyFieldErrors(form, error, verificationErrorOverrides),
  });

  return {
    form,
    submit: form.handleSubmit(({ code }) => verification.mutate({ phone, code })),
    isSubmitting: verification.isPending,
  };
}
