import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import Scale from 'lucide-react-native/icons/scale';
import Star from 'lucide-react-native/icons/star';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Tone } from '@/constants/theme';
import type { NotificationType } from '@/types/api';

interface NotificationVisual {
  icon: LucideIcon;
  tone: Tone;
}

const notificationVisuals: Record<NotificationType, NotificationVisual> = {
  job_alert: { icon: Radio, tone: 'accent' },
  favorite_job_alert: { icon: Radio, tone: 'accent' },
  job_reopened: { icon: Radio, tone: 'accent' },
  job_changed: { icon: Pencil, tone: 'warning' },
  job_cancelled: { icon: CalendarX, tone: 'danger' },
  job_expired: { icon: Hourglass, tone: 'neutral' },
  job_filled: { icon: CircleX, tone: 'neutral' },
  application_received: { icon: UserPlus, tone: 'info' },
  application_withdrawn: { icon: CircleX, tone: 'neutral' },
  application_declined: { icon: CircleX, tone: 'neutral' },
  offer_received: { icon: BadgeCheck, tone: 'warning' },
  offer_accepted: { icon: BadgeCheck, tone: 'success' },
  offer_declined: { icon: CircleX, tone: 'neutral' },
  offer_expired: { icon: Hourglass, tone: 'neutral' },
  offer_cancelled: { icon: CircleX, tone: 'neutral' },
  offer_queue_advanced: { icon: ListOrdered, tone: 'warning' },
  offer_queue_exhausted: { icon: ListOrdered, tone: 'danger' },
  booking_cancelled: { icon: CalendarX, tone: 'danger' },
  replacement_suggested: { icon: UserPlus, tone: 'accent' },
  booking_reminder: { icon: AlarmClock, tone: 'warning' },
  performer_en_route: { icon: Navigation, tone: 'success' },
  rating_requested: { icon: Star, tone: 'neutral' },
  rating_received: { icon: Star, tone: 'warning' },
  dispute_opened: { icon: Scale, tone: 'danger' },
  dispute_contested: { icon: Scale, tone: 'warning' },
  dispute_resolved: { icon: Scale, tone: 'neutral' },
  payment_failed: { icon: Wallet, tone: 'danger' },
  payment_released: { icon: Wallet, tone: 'success' },
  payment_refunded: { icon: Wallet, tone: 'neutral' },
  payout_account_required: { icon: Landmark, tone: 'warning' },
  message_received: { icon: MessageCircle, tone: 'info' },
};

/** A newer server may send a type that this build does not know. */
export function getNotificationVisual(type: NotificationType): NotificationVisual {
  return notificationVisuals[type] ?? { icon: Bell, tone: 'neutral' };
}
