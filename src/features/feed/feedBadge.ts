import dayjs from 'dayjs';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

import type { Tone } from '@/constants/theme';
import { t } from '@/lib/i18n';
import type { JobSummary } from '@/types/api';
import { formatTimeUntil } from '@/utils/durations';

interface FeedBadge {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

const STARTING_SOON_HOURS = 12;
const RECENTLY_POSTED_HOURS = 3;

/** Returns the most important of the badges that apply to `job`. */
export function getFeedBadge(
  job: Pick<JobSummary, 'applicationStatus' | 'startsAt' | 'createdAt'>,
  now: Date,
): FeedBadge | null {
  if (job.applicationStatus === 'offered') {
    return { label: t('feed.badges.offered'), tone: 'warning', icon: BadgeCheck };
  }
  if (job.applicationStatus === 'applied') {
    return { label: t('feed.badges.applied'), tone: 'info', icon: Check };
  }
  if (dayjs(job.startsAt).diff(now, 'hour') < STARTING_SOON_HOURS) {
    return { label: formatTimeUntil(job.startsAt, now), tone: 'warning', icon: Clock };
  }
  if (dayjs(now).diff(job.createdAt, 'hour') < RECENTLY_POSTED_HOURS) {
    return { label: t('feed.badges.new'), tone: 'accent' };
  }
  return null;
}
