import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { usePaymentTotals } from '@/features/payments/hooks/usePayments';
import { useActiveRole } from '@/hooks/useActiveRole';
import { useServerConfig } from '@/hooks/useServerConfig';
import type { User } from '@/types/api';
import { formatDistance } from '@/utils/distance';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export function ProfileMenu({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isPerformer = useActiveRole() === 'performer';
  const totals = usePaymentTotals().data?.[isPerformer ? 'earned' : 'spent'] ?? [];
  const heldAmount = totals
    .filter(({ heldMinor }) => heldMinor > 0)
    .map(({ heldMinor, currency }) => formatMoney(heldMinor, currency))
    .join(' + ');
  const homeArea = joinDetails([
    user.homeTown,
    isPerformer && formatDistance(user.radiusKm, user.distanceUnit),
  ]);
  const hasPushSettings = useServerConfig()?.push !== false;

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Wallet}
          label={t('profile.menu.payments')}
          value={heldAmount && t('profile.menu.held', { amount: heldAmount })}
          onPress={() => router.navigate('/payments')}
        />
        <ListRow
          icon={Sparkles}
          label={t('profile.menu.plan')}
          value={t(`profile.plans.${user.plan}`)}
          onPress={() => router.navigate('/plan')}
        />
        <ListRow
          icon={MapPin}
          label={t('settings.homeArea.title')}
          value={homeArea}
          onPress={() => router.navigate('/settings/home-area')}
        />
        {isPerformer ? (
          <ListRow
            icon={CalendarX}
            label={t('profile.menu.unavailableDates')}
            onPress={() => router.navigate('/unavailable-dates')}
          />
        ) : (
          <ListRow
            icon={Building}
            label={t('profile.menu.venues')}
            onPress={() => router.navigate('/venues')}
          />
        )}
        <ListRow
          icon={Heart}
          label={t('profile.menu.favorites')}
          onPress={() => router.navigate('/favorites')}
        />
      </RowGroup>
      <RowGroup>
        {hasPushSettings && (
          <ListRow
            icon={Bell}
            label={t('settings.notifications.title')}
            onPress={() => router.navigate('/settings/notifications')}
          />
        )}
        <ListRow
          icon={Ban}
          label={t('moderation.listTitle')}
          onPress={() => router.navigate('/settings/blocks')}
        />
        <ListRow
          icon={Shield}
          label={t('settings.account.title')}
          onPress={() => router.navigate('/settings/account')}
        />
        <ListRow
          icon={Info}
          label={t('settings.about.title')}
          onPress={() => router.navigate('/settings/about')}
        />
      </RowGroup>
    </>
  );
}
