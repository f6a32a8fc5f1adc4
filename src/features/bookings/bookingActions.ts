import type { Booking } from '@/types/api';

import { hasActiveDispute } from './bookingStatus';

export type BookingActionName =
  | 'markEnRoute'
  | 'rate'
  | 'findCover'
  | 'findWork'
  | 'viewJob'
  | 'editNotes'
  | 'rebook'
  | 'openDispute'
  | 'cancelBooking'
  | 'cancelJob';

const MENU_ACTIONS = [
  'viewJob',
  'editNotes',
  'rebook',
  'openDispute',
  'cancelBooking',
  'cancelJob',
] as const;

/** In order of priority, for each status of the booking. */
const FOOTER_ACTIONS = {
  confirmed: ['markEnRoute', 'cancelBooking', 'openDispute', 'rebook'],
  completed: ['rate', 'rebook'],
  cancelled: ['findCover', 'findWork'],
} as const;

function getAvailability({
  allowedActions,
  job,
  performer,
  role,
  status,
}: Booking): Record<BookingActionName, boolean> {
  // A reopened job belongs to its next booking, so a cancelled booking cannot edit or cancel it.
  const isConfirmed = status === 'confirmed';
  return {
    markEnRoute: allowedActions.includes('mark_en_route'),
    rate: allowedActions.includes('rate'),
    openDispute: allowedActions.includes('open_dispute'),
    cancelBooking: allowedActions.includes('cancel'),
    cancelJob: isConfirmed && job.allowedActions.includes('cancel'),
    editNotes: isConfirmed && job.allowedActions.includes('edit_notes'),
    rebook: !performer.deleted && job.allowedActions.includes('duplicate'),
    findCover: job.allowedActions.includes('offer'),
    findWork: role === 'performer',
    viewJob: true,
  };
}

export function getMenuActions(booking: Booking): BookingActionName[] {
  const availability = getAvailability(booking);
  return MENU_ACTIONS.filter((name) => availability[name]);
}

export function getFooterAction(booking: Booking): BookingActionName | undefined {
  // The dispute's card holds the next step.
  if (hasActiveDispute(booking)) return undefined;
  const availability = getAvailability(booking);
  // Otherwise it would replace `markEnRoute` under the same tap. It remains in the menu.
  if (booking.enRouteAt) availability.cancelBooking = false;
  return FOOTER_ACTIONS[booking.status].find((name) => availability[name]);
}
