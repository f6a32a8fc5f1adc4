import type {
  Booking,
  BookingStatus,
  BookingSummaryPage,
  CancelBookingRequest,
  ContestDisputeRequest,
  OpenDisputeRequest,
  RatingRequest,
} from '@/types/api';

import { apiClient } from './client';

const MAX_PAGE_SIZE = 50;

export async function listBookings(
  status: BookingStatus,
  cursor?: string,
): Promise<BookingSummaryPage> {
  const params = { status, cursor, limit: MAX_PAGE_SIZE };
  return (await apiClient.get<BookingSummaryPage>('/bookings', { params })).data;
}

export async function getBooking(bookingId: string): Promise<Booking> {
  return (await apiClient.get<Booking>(`/bookings/${bookingId}`)).data;
}

export async function cancelBooking(
  bookingId: string,
  request: CancelBookingRequest,
): Promise<void> {
  await apiClient.post(`/bookings/${bookingId}/cancel`, request);
}

export async function markEnRoute(bookingId: string): Promise<void> {
  await apiClient.post(`/bookings/${bookingId}/en-route`);
}

export async function openDispute(bookingId: string, request: OpenDisputeRequest): Promise<void> {
  await apiClient.post(`/bookings/${bookingId}/dispute`, request);
}

export async function contestDispute(
  bookingId: string,
  request: ContestDisputeRequest,
): Promise<void> {
  await apiClient.post(`/bookings/${bookingId}/dispute/contest`, request);
}

export async function concedeDispute(bookingId: string): Promise<void> {
  await apiClient.post(`/bookings/${bookingId}/dispute/concede`);
}

export async function withdrawDispute(bookingId: string): Promise<void> {
  await apiClient.post(`/bookings/${bookingId}/dispute/withdraw`);
}

export async function createRating(bookingId: string, request: RatingRequest): Promise<void> {
  await apiClient.post(`/bookings/${bookingId}/ratings`, request);
}
