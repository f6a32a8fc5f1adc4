import { logOut } from '@/services/session';
import { endSession, useSessionStore } from '@/stores/sessionStore';

/** Signs out at once, also offline. A session that the server was not told about expires unused. */
export function signOut(): void {
  const { token } = useSessionStore.getState();
  endSession();
  if (token) logOut(token).catch(() => undefined);
}
