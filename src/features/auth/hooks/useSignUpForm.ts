import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { showToast } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { LocalPhoto } from '@/lib/device/types';
import { ApiError } from '@/lib/errors';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { t } from '@/lib/i18n';
import { signUp } from '@/services/auth';
import { setActiveRole, startSession } from '@/stores/sessionStore';
import type { SignUpRequest } from '@/types/api';
import type { SubmittableForm } from '@/types/forms';

import { saveSignUpPhoto } from '../saveSignUpPhoto';
import { createSignUpSchema, SIGN_UP_DEFAULT_VALUES, type SignUpValues } from '../signUpSchema';
import { setVerifiedPhone, useVerifiedPhone } from '../verifiedPhoneStore';

const STEPS = [
  { name: 'account', fields: ['displayName', 'dob', 'email', 'password'] },
  { name: 'roles', fields: ['roles', 'actKinds', 'skills'] },
  { name: 'homeArea', fields: ['town', 'radiusKm'] },
  { name: 'photo', fields: [] },
] as const;

interface SignUpForm extends SubmittableForm<SignUpValues, SignUpRequest> {
  stepName: (typeof STEPS)[number]['name'];
  stepNumber: number;
  stepCount: number;
  showPreviousStep: () => void;
}

function findInvalidStepIndex(fieldErrors: object): number {
  return STEPS.findIndex((step) => step.fields.some((field) => field in fieldErrors));
}

/** An account with both roles starts as a performer, whose tabs have no Post button. */
function showRoleSwitchHint(): void {
  showToast({
    message: t('auth.signUp.roleSwitchHint'),
    tone: 'info',
    action: {
      label: t('navigation.postJob'),
      onPress: () => {
        setActiveRole('booker');
        router.navigate('/jobs/new');
      },
    },
  });
}

/** `submit` advances past a valid step, and creates the account on the last one. */
export function useSignUpForm(photo: LocalPhoto | null): SignUpForm {
  const [stepIndex, setStepIndex] = useState(0);
  const verifiedPhone = useVerifiedPhone();
  const form = useForm({
    resolver: standardSchemaResolver(createSignUpSchema(verifiedPhone?.signupToken)),
    defaultValues: SIGN_UP_DEFAULT_VALUES,
  });
  const createAccount = useApiMutation({
    mutationFn: signUp,
    onSuccess: (session) => {
      startSession(session);
      if (session.user.roles.length > 1) showRoleSwitchHint();
      if (photo) void saveSignUpPhoto(photo);
    },
    onError: showServerError,
  });

  useEffect(() => () => setVerifiedPhone(null), []);

  function showServerError(error: Error): boolean {
    if (!(error instanceof ApiError)) return false;
    if (error.fields?.signupToken) {
      showToast({ message: t('auth.signUp.verificationExpired'), tone: 'warning' });
      router.navigate('/phone');
      return true;
    }
    const invalidStepIndex = findInvalidStepIndex(error.fields ?? {});
    if (invalidStepIndex >= 0) setStepIndex(invalidStepIndex);
    return applyFieldErrors(form, error, {
      email: { messages: { taken: t('errors.codes.email_taken') } },
    });
  }

  function showNextStep(): void {
    form.clearErrors();
    setStepIndex(stepIndex + 1);
  }

  return {
    form,
    stepName: (STEPS[stepIndex] ?? STEPS[0]).name,
    stepNumber: stepIndex + 1,
    stepCount: STEPS.length,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    isSubmitting: createAccount.isPending,
    submit: form.handleSubmit(
      (request) =>
        stepIndex === STEPS.length - 1 ? createAccount.mutate(request) : showNextStep(),
      (errors) => {
        if (findInvalidStepIndex(errors) > stepIndex) showNextStep();
      },
    ),
  };
}
