import type { EntitlementStatus } from "@/domain/entitlement/entitlement";

export interface Period {
  count: number;
  unit: "day" | "week" | "month" | "year";
}

export interface Offer {
  productId: string;
  localPrice: string;
  billingPeriod: Period;
  /** 0 for a user who is not eligible for a trial. */
  trialDays: number;
}

export type PurchaseOutcome =
  "purchased" | "cancelled" | "declined" | "pending";

/** Each promise rejects when the store is unavailable. */
export interface EntitlementService {
  getOffer: () => Promise<Offer>;
  startTrial: (productId: string) => Promise<PurchaseOutcome>;
  restore: () => Promise<void>;
  getEntitlement: () => Promise<EntitlementStatus>;
  /** Calls `listener` on a renewal, refund or approved purchase. Returns the function that unsubscribes. */
  subscribeToUpdates: (listener: () => void) => () => void;
}
