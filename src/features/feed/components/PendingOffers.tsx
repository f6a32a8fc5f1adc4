import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useScheduleList } from '@/features/schedule/hooks/useSchedule';
import { getScheduleItemHref } from '@/features/schedule/scheduleItems';
import { formatShortDay } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

/** An offer expires within two hours, so each one is shown above the feed. */
export function PendingOffers({ now }: { now: Date }): ReactElement[] {
  const { t } = useTranslation();
  const { data: items = [] } = useScheduleList();

  return items
    .filter(({ role, offerId }) => role === 'performer' && offerId)
    .map((item) => (
      <Notice
        key={item.offerId}
        variant="filled"
        icon={BadgeCheck}
        action={{
          label: t('feed.reply'),
          onPress: () => router.navigate(getScheduleItemHref(item)),
        }}
      >
        {joinDetails([
          t('feed.pendingOffer', { fee: formatMoney(item.feeMinor, item.job.currency) }),
          formatShortDay(item.job.date, now),
        ])}
      </Notice>
    ));
}
