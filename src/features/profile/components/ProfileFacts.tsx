import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/ui';
import type { UserSummary } from '@/types/api';

export function ProfileFacts({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const rating =
    user.ratingCount > 0
      ? { value: user.ratingAvg.toFixed(1), icon: Star }
      : { value: t('ui.rating.unrated') };

  return (
    <FactRow
      facts={[
        {
          label: t('profile.facts.rating'),
          ...rating,
          caption: t('profile.facts.ratingCount', { count: user.ratingCount }),
        },
        {
          label: t('profile.facts.jobs'),
          value: String(user.completedBookingCount),
          caption: t('profile.facts.completed'),
        },
        {
          label: t('profile.facts.cancelled'),
          value: String(user.cancelledBookingCount),
          caption: t('profile.facts.lastYear'),
        },
      ]}
    />
  );
}
