import { apiClient } from '@/services/client';

export interface TestLogin {
  displayName: string;
  email: string;
  password: string;
  description: string;
}

export type PaymentOutcome = 'succeed' | 'fail' | 'timeout_before' | 'timeout_after';

export async function listTestLogins(): Promise<TestLogin[]> {
  return (await apiClient.get<{ items: TestLogin[] }>('/dev/logins')).data.items;
}

export async function advanceClock(seconds: number): Promise<void> {
  await apiClient.post('/dev/clock/advance', { seconds });
}

export async function setNextPaymentOutcome(outcome: PaymentOutcome): Promise<void> {
  await apiClient.put('/dev/payments/next-outcome', { outcome, reason: 'Your card was declined.' });
}
