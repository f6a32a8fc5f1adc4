import { useUpdateUser } from '@/features/profile/hooks/useUpdateUser';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { User } from '@/types/api';

type Preferences = Pick<User, 'sharePhone' | 'disabledPushCategories'>;

/** A change shows at once, and reverts if it cannot be saved. */
export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const user = useCurrentUser();
  const { isPending, variables, mutate } = useUpdateUser();
  return [{ ...user, ...(isPending && variables) }, mutate];
}
