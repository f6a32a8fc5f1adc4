import { router } from 'expo-router';

import type { LabeledAction } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { Role } from '@/types/api';

import { openFeed } from './navigation';

/** Returns the action that an empty screen offers to a user in `role`. */
export function getFirstStepAction(role: Role): LabeledAction {
  return role === 'booker'
    ? { label: t('navigation.postJob'), onPress: () => router.navigate('/jobs/new') }
    : { label: t('navigation.feed'), onPress: openFeed };
}
