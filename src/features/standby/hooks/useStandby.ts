import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { setCurrentUser, useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { startStandby, stopStandby } from '@/services/standby';
import type { StandbyRequest, User } from '@/types/api';

/** Returns the end of the user's standby, or null once it has passed, even in a cached user. */
export function useStandbyUntil(): string | null {
  const { onStandby, standbyUntil } = useCurrentUser();
  const now = useNow();
  return onStandby && standbyUntil && dayjs(standbyUntil).isAfter(now) ? standbyUntil : null;
}

export function useStartStandby(onStarted: () => void): ApiMutation<User, StandbyRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: startStandby,
    onSuccess: (user) => {
      setCurrentUser(user);
      onStarted();
      showToast({ message: t('standby.started') });
    },
  });
}

export function useStopStandby(): ApiMutation<User> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: stopStandby,
    onSuccess: (user) => {
      setCurrentUser(user);
      showToast({ message: t('standby.stopped') });
    },
  });
}
