import { useState } from 'react';

import type { UserSummary } from '@/types/api';

import type { Applicant } from '../applicantList';

interface OfferDraft {
  recipient: UserSummary;
  queueCandidates: UserSummary[];
}

interface OfferDraftState {
  draft: OfferDraft | null;
  openDraft: (performerId: string) => void;
  closeDraft: () => void;
  /** Whether the performer of the latest `openDraft` cannot receive the offer. */
  isRecipientUnavailable: boolean;
}

/**
 * Holds the performers that the offer sheet shows. They are a snapshot of `applicants`, because
 * creating the offer removes everyone's `offer` action while the sheet is still paying.
 */
export function useOfferDraft(
  applicants: readonly Applicant[],
  requestedPerformerId?: string,
): OfferDraftState {
  const [draft, setDraft] = useState<OfferDraft | null>(null);
  const [isRecipientUnavailable, setIsRecipientUnavailable] = useState(false);
  const [handledPerformerId, setHandledPerformerId] = useState<string>();

  function openDraft(performerId: string): void {
    const performers = applicants
      .filter(({ allowedActions }) => allowedActions.includes('offer'))
      .map(({ performer }) => performer);
    const recipient = performers.find(({ id }) => id === performerId);
    setIsRecipientUnavailable(!recipient);
    if (recipient) {
      setDraft({ recipient, queueCandidates: performers.filter(({ id }) => id !== performerId) });
    }
  }

  if (requestedPerformerId && requestedPerformerId !== handledPerformerId) {
    setHandledPerformerId(requestedPerformerId);
    openDraft(requestedPerformerId);
  }

  return { draft, openDraft, closeDraft: () => setDraft(null), isRecipientUnavailable };
}
