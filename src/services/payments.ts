import type {
  operations,
  Payment,
  PaymentDirection,
  PaymentPage,
  PaymentTotals,
  PayoutAccountRequest,
  User,
} from '@/types/api';

import { apiClient } from './client';

export type PaymentExportParams = operations['exportPayments']['parameters']['query'];

export async function listPayments(
  direction: PaymentDirection,
  cursor?: string,
): Promise<PaymentPage> {
  return (await apiClient.get<PaymentPage>('/payments', { params: { direction, cursor } })).data;
}

export async function getPayment(paymentId: string): Promise<Payment> {
  return (await apiClient.get<Payment>(`/payments/${paymentId}`)).data;
}

export async function getPaymentTotals(): Promise<PaymentTotals> {
  return (await apiClient.get<PaymentTotals>('/payments/totals')).data;
}

export async function exportPayments(params: PaymentExportParams): Promise<string> {
  return (await apiClient.get<string>('/payments/export', { params })).data;
}

export async function setPayoutAccount(request: PayoutAccountRequest): Promise<User> {
  return (await apiClient.put<User>('/me/payout-account', request)).data;
}
