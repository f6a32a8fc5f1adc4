import { useDependencies } from '@/lib/dependencies';
import { t } from '@/lib/i18n';
import type { Profile } from '@/types/api';

/** Returns a function that opens the share sheet with a profile's link. */
export function useShareProfile(): (profile: Profile) => Promise<void> {
  const { shareText } = useDependencies();
  return ({ user, shareUrl }) =>
    shareText(t('profile.public.shareMessage', { name: user.displayName, url: shareUrl }));
}
