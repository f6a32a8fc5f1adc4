import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '@/constants/theme';
import type { ScheduleStatus } from '@/types/api';

const ACTIVE_STATUSES = ['offered', 'disputed', 'booked', 'open', 'applied'] as const;

type ScheduleGroup = (typeof ACTIVE_STATUSES)[number] | 'closed';

export const scheduleStatusVisuals: Record<ScheduleStatus, { tone: Tone; icon?: LucideIcon }> = {
  offered: { tone: 'warning', icon: Clock },
  disputed: { tone: 'danger', icon: TriangleAlert },
  booked: { tone: 'success', icon: Check },
  open: { tone: 'accent' },
  applied: { tone: 'info', icon: Check },
  completed: { tone: 'neutral', icon: Check },
  declined: { tone: 'neutral' },
  withdrawn: { tone: 'neutral' },
  cancelled: { tone: 'neutral' },
  expired: { tone: 'neutral' },
};

export function getScheduleGroup(status: ScheduleStatus): ScheduleGroup {
  return ACTIVE_STATUSES.find((activeStatus) => activeStatus === status) ?? 'closed';
}
