import { createContext, use } from 'react';

import { queryKeys } from '@/constants/queryKeys';
import { queryClient } from '@/lib/queryClient';
import type { User } from '@/types/api';

export const CurrentUserContext = createContext<User | null>(null);

/** Returns the signed-in user. No screen under app/(app) renders before the user is loaded. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a CurrentUserContext');
  return user;
}

/** Stores the `User` that a write returned. */
export function setCurrentUser(user: User): void {
  // A request that started before the write would overwrite its result.
  void queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
  queryClient.setQueryData(queryKeys.currentUser, user);
}
