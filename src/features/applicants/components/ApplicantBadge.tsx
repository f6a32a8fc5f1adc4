import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Radio from 'lucide-react-native/icons/radio';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Application, OfferStatus } from '@/types/api';

import type { Applicant } from '../applicantList';

const badgeVisuals = {
  accepted: { tone: 'success', icon: Check },
  offered: { tone: 'warning', icon: Clock },
  declined: {},
  withdrawn: {},
  job_cancelled: {},
  job_expired: {},
  offer_expired: {},
  offer_declined: {},
  suggested: { tone: 'info', icon: ThumbsUp },
  standby: { tone: 'success', icon: Radio },
  favorite: { tone: 'accent', icon: Heart },
} as const;

type BadgeName = keyof typeof badgeVisuals;

function getOfferBadgeName(offerStatus: OfferStatus | undefined): BadgeName | null {
  return offerStatus === 'expired' || offerStatus === 'declined' ? `offer_${offerStatus}` : null;
}

function getOutcomeBadgeName({
  status,
  declineReason,
  latestOfferStatus,
}: Application): BadgeName | null {
  if (declineReason === 'job_cancelled' || declineReason === 'job_expired') return declineReason;
  if (status !== 'applied' && status !== 'withdrawn') return status;
  return getOfferBadgeName(latestOfferStatus);
}

function getBadgeName({ application, candidate, group }: Applicant): BadgeName | null {
  const outcomeName = application
    ? getOutcomeBadgeName(application)
    : getOfferBadgeName(candidate?.latestOfferStatus);
  if (outcomeName && !(candidate && outcomeName === 'declined')) return outcomeName;
  if (group === 'closed') return 'withdrawn';
  if (candidate?.isSuggested) return 'suggested';
  if (candidate?.onStandby) return 'standby';
  return (candidate ?? application)?.isFavorite ? 'favorite' : null;
}

/** Shows how the application stands, or otherwise why the performer is listed. */
export function ApplicantBadge({ applicant }: { applicant: Applicant }): ReactElement | null {
  const { t } = useTranslation();
  const name = getBadgeName(applicant);
  return name && <Badge label={t(`applicants.badges.${name}`)} {...badgeVisuals[name]} />;
}
