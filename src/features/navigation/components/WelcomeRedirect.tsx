import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useSessionStore } from '@/stores/sessionStore';

interface WelcomeRedirectProps {
  /** Whether the current path opens again after sign-in. */
  shouldResumePath: boolean;
}

export function WelcomeRedirect({ shouldResumePath }: WelcomeRedirectProps): null {
  const [requestedPath] = useState(usePathname());

  useEffect(() => {
    if (shouldResumePath) useSessionStore.setState({ pendingPath: requestedPath });
    router.dismissTo('/welcome');
  }, [shouldResumePath, requestedPath]);

  return null;
}
