import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon } from '@/components/ui';
import { UserRow } from '@/components/UserRow';
import type { UserSummary } from '@/types/api';
import { describeRating } from '@/utils/ratings';
import { joinDetails } from '@/utils/text';

export function BookerCard({ booker }: { booker: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const { completedBookingCount, cancelledBookingCount } = booker;
  const detail = joinDetails([
    completedBookingCount > 0
      ? t('jobs.bookingCount', { count: completedBookingCount })
      : booker.homeTown,
    cancelledBookingCount > 0 && t('jobs.cancelledCount', { count: cancelledBookingCount }),
  ]);

  return (
    <Card
      accessibilityLabel={joinDetails([
        t('jobs.bookerLabel', { name: booker.displayName }),
        describeRating(booker),
        detail,
      ])}
      onPress={booker.deleted ? undefined : () => router.navigate(`/users/${booker.id}`)}
    >
      <UserRow
        user={booker}
        detail={detail}
        trailing={!booker.deleted && <Icon icon={ChevronRight} size={18} />}
      />
    </Card>
  );
}
