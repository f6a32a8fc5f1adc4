import { useState } from 'react';

import type { Profile, UserSummary } from '@/types/api';

import type { Applicant } from '../applicantList';

interface OfferDraft {
  recipient: UserSummary;
  queueCandidates: UserSummary[];
}

/** A performer whose offer sheet opens without a press. */
interface RequestedPerformer {
  id: string;
  /** Absent if the performer is blocked or deleted, or the job takes no offer. */
  profile?: Profile;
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
  requestedPerformer?: RequestedPerformer,
): OfferDraftState {
  const [draft, setDraft] = useState<OfferDraft | null>(null);
  const [isRecipientUnavailable, setIsRecipientUnavailable] = useState(false);
  const [handledPerformerId, setHandledPerformerId] = useState<string>();

  function openDraft(performerId: string, unlistedPerformer?: UserSummary): void {
    const performers = applicants
      .filter(({ allowedActions }) => allowedActions.includes('offer'))
      .map(({ performer }) => performer);
    const recipient = performers.find(({ id }) => id === performerId) ?? unlistedPerformer;
    setIsRecipientUnavailable(!recipient);
    if (recipient) {
      setDraft({ recipient, queueCandidates: performers.filter(({ id }) => id !== performerId) });
    }
  }

  if (requestedPerformer && requestedPerformer.id !== handledPerformerId) {
    const { id, profile } = requestedPerformer;
    // A favorite of another act, or on a later page, is not in `applicants` but can get the offer.
    const isListed = applicants.some(({ performer }) => performer.id === id);
    setHandledPerformerId(id);
    openDraft(id, !isListed && profile?.isFavorite ? profile.user : undefined);
  }

  return { draft, openDraft, closeDraft: () => setDraft(null), isRecipientUnavailable };
}
