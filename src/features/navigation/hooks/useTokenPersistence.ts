import { useEffect, useState } from 'react';

import { useDependencies } from '@/lib/dependencies';
import { useSessionStore } from '@/stores/sessionStore';

/** Reads the session token from the token store and writes each change back. True once read. */
export function useTokenPersistence(): boolean {
  const { tokenStore } = useDependencies();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void tokenStore
      .getToken()
      // A keystore entry that cannot be decrypted means signing in again.
      .catch(() => null)
      .then((token) => {
        useSessionStore.setState({ token });
        setIsRestored(true);
      });

    return useSessionStore.subscribe(({ token }, previousState) => {
      if (token !== previousState.token) void tokenStore.setToken(token);
    });
  }, [tokenStore]);

  return isRestored;
}
