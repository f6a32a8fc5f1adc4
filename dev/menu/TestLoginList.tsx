import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { CardSkeleton, Field, ListRow, QueryBoundary, RowGroup } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { getErrorMessage } from '@/lib/errors';
import { logIn } from '@/services/auth';
import { startSession } from '@/stores/sessionStore';

import { listTestLogins, type TestLogin } from './devApi';

export function TestLoginList({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const query = useQuery({
    queryKey: ['testLogins'],
    queryFn: listTestLogins,
    meta: { isTransient: true },
  });
  const signIn = useApiMutation({
    mutationFn: ({ email, password }: TestLogin) => logIn({ email, password }),
    onSuccess: (session) => {
      onSignIn();
      startSession(session);
    },
  });

  return (
    <Field label="Sign in as" error={signIn.error ? getErrorMessage(signIn.error) : undefined}>
      <QueryBoundary query={query} skeleton={<CardSkeleton count={1} />}>
        {(logins) => (
          <RowGroup>
            {logins.map((login) => (
              <ListRow
                key={login.email}
                label={login.displayName}
                description={login.description}
                isBusy={signIn.isPending && signIn.variables === login}
                onPress={() => signIn.mutate(login)}
              />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
    </Field>
  );
}
