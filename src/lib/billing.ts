import type { Plan } from '@/types/api';

export interface StorePlan {
  /** The pro plan's monthly price, formatted by the store. */
  displayPrice: string;
  /** The store account's latest receipt, active or lapsed. */
  receipt: string | null;
}

export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' };

/** The app store's side of a subscription. Only the server turns a receipt into a plan. */
export interface BillingService {
  getPlan: () => Promise<StorePlan>;
  /** Rejects when the store fails or declines the payment. */
  purchase: (planId: Plan) => Promise<PurchaseResult>;
  /** Resolves with the receipt of an earlier purchase, or null when there is none. */
  restore: () => Promise<string | null>;
  /** Opens the store's subscription settings, and resolves when they close. */
  manage: () => Promise<void>;
}
