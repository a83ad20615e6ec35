import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";

import {
  FREE_STATUS,
  PRO_PRODUCT_ID,
  TRIAL_DAYS,
} from "@/domain/entitlement/entitlement";
import type { EntitlementService } from "@/services/billing/entitlementService";
import type { Services } from "@/services/services";

export const STORE_MODES = [
  "ok",
  "slow",
  "unreachable",
  "refused",
  "pending",
] as const;
export const SLOW_RESPONSE_MS = 5000;
export const PENDING_APPROVAL_MS = 15_000;
export const FAKE_PURCHASE_KEY = "fake-store/purchase";
/** A mode stored under this key overrides `defaultMode`, so one preview build can show every mode. */
export const FAKE_MODE_KEY = "fake-store/mode";

type StoreMode = (typeof STORE_MODES)[number];

export interface FakePurchase {
  source: "trial" | "subscription";
  startTimeMs: number;
  expiryTimeMs: number;
}

/** A store that remembers its one purchase in `storage`, offers one trial and never renews. */
export function createFakeEntitlementService(
  defaultMode: StoreMode,
  { storage, getCurrentTime }: Pick<Services, "storage" | "getCurrentTime">,
): EntitlementService {
  const listeners = new Set<() => void>();

  async function connectToStore(): Promise<string> {
    const mode = (await storage.getItem(FAKE_MODE_KEY)) ?? defaultMode;
    if (mode === "unreachable") throw new Error("Network request failed");
    if (mode === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return mode;
  }

  async function readPurchase(): Promise<FakePurchase | null> {
    return JSON.parse((await storage.getItem(FAKE_PURCHASE_KEY)) ?? "null");
  }

  async function recordPurchase(delayMs: number): Promise<void> {
    const isTrial = (await readPurchase()) === null;
    const startTimeMs = getCurrentTime().getTime() + delayMs;
    const expiry = isTrial
      ? addDays(startTimeMs, TRIAL_DAYS)
      : addMonths(startTimeMs, 1);
    const purchase: FakePurchase = {
      source: isTrial ? "trial" : "subscription",
      startTimeMs,
      expiryTimeMs: expiry.getTime(),
    };
    await storage.setItem(FAKE_PURCHASE_KEY, JSON.stringify(purchase));
  }

  return {
    getOffer: async () => {
      await connectToStore();
      const trialDays = (await readPurchase()) === null ? TRIAL_DAYS : 0;
      return {
        productId: PRO_PRODUCT_ID,
        localPrice: "€4.99",
        billingPeriod: { count: 1, unit: "month" },
        trialDays,
      };
    },
    startTrial: async () => {
      const mode = await connectToStore();
      if (mode === "refused") return "declined";
      const isPending = mode === "pending";
      await recordPurchase(isPending ? PENDING_APPROVAL_MS : 0);
      if (isPending)
        setTimeout(
          () => listeners.forEach((listener) => listener()),
          PENDING_APPROVAL_MS,
        );
      return isPending ? "pending" : "purchased";
    },
    restore: async () => {
      await connectToStore();
    },
    getEntitlement: async () => {
      await connectToStore();
      const purchase = await readPurchase();
      const now = getCurrentTime().getTime();
      if (
        purchase === null ||
        now < purchase.startTimeMs ||
        now >= purchase.expiryTimeMs
      )
        return FREE_STATUS;
      return {
        isPro: true,
        source: purchase.source,
        expiresAt: new Date(purchase.expiryTimeMs).toISOString(),
      };
    },
    subscribeToUpdates: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
