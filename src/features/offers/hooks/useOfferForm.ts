import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useApiMutation } from '@/hooks/useApiMutation';
import { createId } from '@/lib/createId';
import { getErrorMessage, isRetryableError } from '@/lib/errors';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { createOffer } from '@/services/offers';
import type { Job } from '@/types/api';
import { formatMoneyInput } from '@/utils/money';

import {
  createOfferSchema,
  DEFAULT_EXPIRY_MINUTES,
  type OfferFormValues,
  type OfferTerms,
} from '../offerSchema';
import { usePayOffer } from './usePayOffer';

interface OfferForm {
  control: Control<OfferFormValues, unknown, OfferTerms>;
  submit: () => unknown;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

/** Creates an offer and pays for it. `onCreated` also runs when the payment fails. */
export function useOfferForm(
  job: Job,
  performerId: string,
  onCreated: (offerId: string) => void,
): OfferForm {
  const [id] = useState(createId);
  const form = useForm<OfferFormValues, unknown, OfferTerms>({
    resolver: standardSchemaResolver(createOfferSchema(job.currency)),
    defaultValues: {
      feeMinor: formatMoneyInput(job.feeMinor, job.currency),
      expiresInMinutes: DEFAULT_EXPIRY_MINUTES,
      queuedPerformerIds: [],
    },
  });

  const unconfirmedTermsRef = useRef<OfferTerms[]>([]);
  const payment = usePayOffer(onCreated);
  const creation = useApiMutation({
    mutationFn: async (terms: OfferTerms) => {
      try {
        return await createOffer(job.id, { id, performerId, jobVersion: job.version, ...terms });
      } catch (error) {
        if (isRetryableError(error)) unconfirmedTermsRef.current.push(terms);
        throw error;
      }
    },
    onSuccess: (offer, terms) => {
      // After a lost response, `id` returns an earlier request's offer. If the terms were edited in
      // between, the booker confirms the stored ones on the Offer screen before the fee is charged.
      const isEdited = unconfirmedTermsRef.current.some(
        (earlierTerms) => JSON.stringify(earlierTerms) !== JSON.stringify(terms),
      );
      if (isEdited) onCreated(offer.id);
      else payment.mutate(offer.id);
    },
    onError: (error) => {
      const isFeeInvalid = applyFieldErrors(form, error) && form.getFieldState('feeMinor').invalid;
      if (!isFeeInvalid) form.setError('root', { message: getErrorMessage(error) });
      return true;
    },
  });

  return {
    control: form.control,
    submit: form.handleSubmit((terms) => creation.mutate(terms)),
    isSubmitting: creation.isPending || payment.isPending,
    errorMessage: form.formState.errors.root?.message,
  };
}
