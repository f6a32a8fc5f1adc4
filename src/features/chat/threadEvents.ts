import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '@/constants/theme';
import { t } from '@/lib/i18n';
import type { ThreadEventType } from '@/types/api';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export const threadEventVisuals: Record<ThreadEventType, { icon: LucideIcon; tone: Tone }> = {
  application_created: { icon: Check, tone: 'info' },
  application_withdrawn: { icon: Undo2, tone: 'neutral' },
  application_declined: { icon: X, tone: 'neutral' },
  offer_sent: { icon: Send, tone: 'warning' },
  offer_accepted: { icon: Check, tone: 'success' },
  offer_declined: { icon: X, tone: 'neutral' },
  offer_expired: { icon: Clock, tone: 'neutral' },
  offer_cancelled: { icon: Undo2, tone: 'neutral' },
  booking_cancelled: { icon: X, tone: 'danger' },
  booking_completed: { icon: Check, tone: 'success' },
  job_cancelled: { icon: X, tone: 'danger' },
  job_expired: { icon: Clock, tone: 'neutral' },
  performer_en_route: { icon: Car, tone: 'success' },
  dispute_opened: { icon: Flag, tone: 'danger' },
  dispute_contested: { icon: Flag, tone: 'warning' },
  dispute_refunded: { icon: Undo2, tone: 'neutral' },
};

/** "Offer accepted · £240" */
export function formatThreadEvent(
  eventType: ThreadEventType,
  feeMinor: number | undefined,
  currency: string,
): string {
  return joinDetails([
    t(`chat.events.${eventType}`),
    feeMinor !== undefined && formatMoney(feeMinor, currency),
  ]);
}
