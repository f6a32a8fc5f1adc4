import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BookingScreen } from '@/features/bookings/BookingScreen';

export default function BookingRoute(): ReactElement {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <BookingScreen key={bookingId} bookingId={bookingId} />;
}
