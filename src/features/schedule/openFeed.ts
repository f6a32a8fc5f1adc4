import { router } from 'expo-router';

import { setActiveRole } from '@/stores/sessionStore';

/** Opens Find work, which is the first tab only while the performer role is active. */
export function openFeed(): void {
  setActiveRole('performer');
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
