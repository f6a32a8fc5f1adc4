import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { QueryBoundary } from '@/components/ui';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { queryKeys } from '@/constants/queryKeys';
import { spacing } from '@/constants/theme';
import { CurrentUserContext } from '@/hooks/useCurrentUser';
import { getCurrentUser } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';

import { SignedInStack } from './components/SignedInStack';
import { WelcomeRedirect } from './components/WelcomeRedirect';

function CurrentUserLoader(): ReactElement {
  const query = useQuery({ queryKey: queryKeys.currentUser, queryFn: getCurrentUser });

  if (!query.data) {
    return (
      <SafeAreaView style={[sharedStyles.screen, { padding: spacing.xl }]}>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </SafeAreaView>
    );
  }
  return (
    <CurrentUserContext value={query.data}>
      <SignedInStack />
    </CurrentUserContext>
  );
}

export function SignedInLayout(): ReactElement {
  const token = useSessionStore((state) => state.token);
  // After a sign-out the path is the previous user's screen, which the next user must not resume.
  const [wasOpenedSignedOut] = useState(token === null);

  if (!token) return <WelcomeRedirect shouldResumePath={wasOpenedSignedOut} />;
  return <CurrentUserLoader key={token} />;
}
