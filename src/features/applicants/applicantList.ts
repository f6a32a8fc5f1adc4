import type {
  Application,
  ApplicationAction,
  ApplicationStatus,
  Candidate,
  UserSummary,
} from '@/types/api';

const GROUP_ORDER = [
  'booked',
  'offered',
  'suggested',
  'applied',
  'favorite',
  'standby',
  'closed',
] as const;

type ApplicantGroup = (typeof GROUP_ORDER)[number];

/** A performer on the Applicants screen: one who applied, a candidate, or both. */
export interface Applicant {
  performer: UserSummary;
  group: ApplicantGroup;
  allowedActions: ApplicationAction[];
  application?: Application;
  candidate?: Candidate;
}

const groupsByStatus: Record<ApplicationStatus, ApplicantGroup> = {
  accepted: 'booked',
  offered: 'offered',
  applied: 'applied',
  declined: 'closed',
  withdrawn: 'closed',
};

function getCandidateGroup({ isSuggested, isFavorite }: Candidate): ApplicantGroup {
  if (isSuggested) return 'suggested';
  return isFavorite ? 'favorite' : 'standby';
}

/** Returns one entry per performer, ordered by group. Candidacy overrides a closed application. */
export function mergeApplicants(
  applications: readonly Application[],
  candidates: readonly Candidate[],
): Applicant[] {
  const applicantsById = new Map<string, Applicant>();

  for (const application of applications) {
    const { performer, allowedActions, status } = application;
    applicantsById.set(performer.id, {
      performer,
      allowedActions,
      application,
      group: groupsByStatus[status],
    });
  }
  for (const candidate of candidates) {
    const { performer, allowedActions } = candidate;
    const existing = applicantsById.get(performer.id);
    if (existing && existing.group !== 'closed') continue;
    applicantsById.set(performer.id, {
      ...existing,
      performer,
      allowedActions,
      candidate,
      group: getCandidateGroup(candidate),
    });
  }

  const applicants = [...applicantsById.values()];
  return GROUP_ORDER.flatMap((group) =>
    applicants.filter((applicant) => applicant.group === group),
  );
}
