import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Car from 'lucide-react-native/icons/car';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui';
import { useTransitionMutation } from '@/hooks/useTransitionMutation';
import { markEnRoute } from '@/services/bookings';
import type { Booking } from '@/types/api';
import { openFeed } from '@/utils/navigation';

import type { BookingActionName } from '../bookingActions';
import { getCounterpartyName } from '../counterparty';

export type BookingSheetName = 'menu' | 'cancelBooking' | 'cancelJob' | 'openDispute' | 'rate';

type ResolvedAction = SheetAction & { isBusy?: boolean };

/** Returns a function that gives the label, icon and handler of an action. */
export function useBookingActions(
  booking: Booking,
  openSheet: (name: BookingSheetName) => void,
): (actionName: BookingActionName) => ResolvedAction {
  const { t } = useTranslation();
  const { jobId, performerId } = booking;
  const name = getCounterpartyName(booking);
  const enRoute = useTransitionMutation({
    mutationFn: () => markEnRoute(booking.id),
    successMessage: t('bookings.enRoute.sent', { name }),
  });

  const actions: Record<BookingActionName, Omit<ResolvedAction, 'label'>> = {
    markEnRoute: { icon: Car, isBusy: enRoute.isPending, onPress: enRoute.mutate },
    rate: { icon: Star, onPress: () => openSheet('rate') },
    findCover: { icon: Users, onPress: () => router.navigate(`/jobs/${jobId}/applicants`) },
    findWork: { icon: Search, onPress: openFeed },
    viewJob: { icon: FileText, onPress: () => router.navigate(`/jobs/${jobId}`) },
    editNotes: { icon: Pencil, onPress: () => router.navigate(`/jobs/${jobId}/edit`) },
    rebook: {
      icon: Repeat,
      onPress: () =>
        router.navigate({ pathname: '/jobs/new', params: { duplicateJobId: jobId, performerId } }),
    },
    openDispute: { icon: TriangleAlert, onPress: () => openSheet('openDispute') },
    cancelBooking: {
      icon: CalendarX,
      isDestructive: true,
      onPress: () => openSheet('cancelBooking'),
    },
    cancelJob: { icon: CalendarX, isDestructive: true, onPress: () => openSheet('cancelJob') },
  };

  return (actionName) => ({
    ...actions[actionName],
    label: t(`bookings.actions.${actionName}`, { name }),
  });
}
