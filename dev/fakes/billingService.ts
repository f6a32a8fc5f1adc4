import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { queryKeys } from '@/constants/queryKeys';
import type { BillingService } from '@/lib/billing';
import { queryClient } from '@/lib/queryClient';
import type { Plan, User } from '@/types/api';

export type PurchaseOutcome = 'succeed' | 'fail' | 'cancel';

export const useFakeBillingStore = create<{ nextOutcome: PurchaseOutcome }>(() => ({
  nextOutcome: 'succeed',
}));

/** Each app account has its own store account, so that test logins can share a device. */
function getSubscriptionId(): string | undefined {
  return queryClient.getQueryData<User>(queryKeys.currentUser)?.id;
}

function getReceipt(): Promise<string | null> {
  return AsyncStorage.getItem(`receipt:${getSubscriptionId()}`);
}

async function issueReceipt(plan: Plan): Promise<string> {
  const receipt = `dev-receipt:${getSubscriptionId()}:${plan}`;
  await AsyncStorage.setItem(`receipt:${getSubscriptionId()}`, receipt);
  return receipt;
}

export const fakeBillingService: BillingService = {
  getPlan: async () => ({ displayPrice: '£6.99', receipt: await getReceipt() }),

  async purchase(planId) {
    const { nextOutcome } = useFakeBillingStore.getState();
    useFakeBillingStore.setState({ nextOutcome: 'succeed' });
    if (nextOutcome === 'fail') throw new Error('The fake store declined the purchase');
    if (nextOutcome === 'cancel') return { status: 'cancelled' };
    return { status: 'purchased', receipt: await issueReceipt(planId) };
  },

  restore: getReceipt,

  /** Acts as if the subscription was cancelled in the store and lapsed at once. */
  async manage() {
    await issueReceipt('free');
  },
};
