import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Button,
  DetailScreen,
  IconButton,
  type SheetControlProps,
} from '@/components/ui';
import { CancelJobSheet } from '@/features/jobs/components/CancelJobSheet';
import { ModerationSheet } from '@/features/moderation/components/ModerationSheet';
import { scheduleStatusVisuals } from '@/features/schedule/scheduleStatus';
import type { Booking } from '@/types/api';

import { getFooterAction, getMenuActions } from '../bookingActions';
import { getBookingScheduleStatus } from '../bookingStatus';
import { getCounterparty, getCounterpartyName } from '../counterparty';
import { CancelBookingSheet } from './CancelBookingSheet';
import { OpenDisputeSheet } from './OpenDisputeSheet';
import { RatingSheet } from './RatingSheet';
import { useBookingActions, type BookingSheetName } from '../hooks/useBookingActions';

interface BookingLayoutProps {
  booking: Booking;
  onRefresh: () => unknown;
  children: ReactNode;
}

/** The Booking screen's frame: its menu, its pinned action and the sheets that they open. */
export function BookingLayout({ booking, onRefresh, children }: BookingLayoutProps): ReactElement {
  const { t } = useTranslation();
  const [openSheetName, setOpenSheetName] = useState<BookingSheetName | null>(null);
  const resolveAction = useBookingActions(booking, setOpenSheetName);
  const footerAction = getFooterAction(booking);
  const isFooterSecondary = booking.status === 'confirmed' && footerAction !== 'markEnRoute';
  const menuActions = getMenuActions(booking).map(resolveAction);
  const counterparty = getCounterparty(booking);

  function getSheetProps(name: BookingSheetName): SheetControlProps {
    return { isOpen: openSheetName === name, onClose: () => setOpenSheetName(null) };
  }

  return (
    <DetailScreen
      title={t('bookings.title')}
      tint={scheduleStatusVisuals[getBookingScheduleStatus(booking)].tone}
      offlineMessage={t('bookings.offlineMessage')}
      onRefresh={onRefresh}
      headerRight={
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={t('bookings.more')}
          onPress={() => setOpenSheetName('menu')}
        />
      }
      footer={
        footerAction && (
          <Button
            {...resolveAction(footerAction)}
            variant={isFooterSecondary ? 'secondary' : 'primary'}
          />
        )
      }
    >
      {children}
      {counterparty.deleted ? (
        <ActionSheet {...getSheetProps('menu')} title={booking.job.title} actions={menuActions} />
      ) : (
        <ModerationSheet
          {...getSheetProps('menu')}
          user={counterparty}
          extraActions={menuActions}
        />
      )}
      <CancelBookingSheet {...getSheetProps('cancelBooking')} booking={booking} />
      <CancelJobSheet
        {...getSheetProps('cancelJob')}
        job={booking.job}
        performerName={getCounterpartyName(booking)}
      />
      <OpenDisputeSheet {...getSheetProps('openDispute')} booking={booking} />
      <RatingSheet {...getSheetProps('rate')} booking={booking} />
    </DetailScreen>
  );
}
