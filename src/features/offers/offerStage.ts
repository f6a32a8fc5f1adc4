import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '@/constants/theme';
import type { Offer, OfferStatus, Role } from '@/types/api';

/** An offer's status, with `pending` divided by the state of its payment. */
export type OfferStage =
  Exclude<OfferStatus, 'pending'> | 'unpaid' | 'payment_pending' | 'payment_failed' | 'paid';

type OfferState = Pick<Offer, 'status' | 'paymentStatus'>;

export const offerStageVisuals: Record<OfferStage, { tone: Tone; icon: LucideIcon }> = {
  unpaid: { tone: 'warning', icon: Clock },
  payment_pending: { tone: 'warning', icon: Clock },
  payment_failed: { tone: 'danger', icon: CircleAlert },
  paid: { tone: 'success', icon: ShieldCheck },
  accepted: { tone: 'success', icon: Check },
  declined: { tone: 'neutral', icon: X },
  expired: { tone: 'neutral', icon: Clock },
  cancelled: { tone: 'neutral', icon: X },
};

/** The performer is not told why a fee is still unpaid. */
export function getOfferStage({ status, paymentStatus }: OfferState, viewerRole: Role): OfferStage {
  if (status !== 'pending') return status;
  if (paymentStatus === 'held') return 'paid';
  if (viewerRole === 'booker' && paymentStatus === 'pending') return 'payment_pending';
  if (viewerRole === 'booker' && paymentStatus === 'failed') return 'payment_failed';
  return 'unpaid';
}
