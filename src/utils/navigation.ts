import { router } from 'expo-router';

import { setActiveRole } from '@/stores/sessionStore';

/** A screen opened from a link or a notification may have no history; Back then leads Home. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Opens Find work, which is the first tab only while the performer role is active. */
export function openFeed(): void {
  setActiveRole('performer');
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
