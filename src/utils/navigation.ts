import { router } from 'expo-router';

/** A screen opened from a link or a notification may have no history; Back then leads Home. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
