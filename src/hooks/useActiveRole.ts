import { useSessionStore } from '@/stores/sessionStore';
import type { Role } from '@/types/api';

import { useCurrentUser } from './useCurrentUser';

export function useActiveRole(): Role {
  const { roles } = useCurrentUser();
  const selectedRole = useSessionStore((state) => state.selectedRole);

  if (selectedRole && roles.includes(selectedRole)) return selectedRole;
  return roles.includes('performer') ? 'performer' : 'booker';
}
