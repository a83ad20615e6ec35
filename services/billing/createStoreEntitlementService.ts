import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";

import {
  FREE_STATUS,
  PRO_PRODUCT_ID,
  TRIAL_DAYS,
} from "@/domain/entitlement/entitlement";
import type {
  StoreBillingModule,
  StoreOffer,
} from "@/modules/store-billing/storeBillingModule";

import type { EntitlementService, Period } from "./entitlementService";

const PERIOD_UNITS: Record<string, Period["unit"]> = {
  D: "day",
  W: "week",
  M: "month",
  Y: "year",
};
const DAYS_PER_UNIT: Record<Period["unit"], number> = {
  day: 1,
  week: 7,
  month: 30,
  year: 365,
};

/** Splits an ISO 8601 duration such as "P1W3D" into its components. */
function parseDuration(duration: string): Period[] {
  const periods = [...duration.matchAll(/(\d+)([DWMY])/g)].map(
    ([, count, designator]) => ({
      count: Number(count),
      unit: PERIOD_UNITS[designator],
    }),
  );
  if (periods.length === 0)
    throw new Error(`Unsupported duration "${duration}"`);
  return periods;
}

function countDays(duration: string): number {
  return parseDuration(duration).reduce(
    (dayCount, { count, unit }) => dayCount + count * DAYS_PER_UNIT[unit],
    0,
  );
}

/** Google Play gives the client no expiry: assume the trial's end, then the next monthly renewal. */
function estimateExpiry(purchaseTimeMs: number, now: Date): Date {
  const trialEnd = addDays(purchaseTimeMs, TRIAL_DAYS);
  let monthCount = 0;
  while (addMonths(trialEnd, monthCount) <= now) monthCount += 1;
  return addMonths(trialEnd, monthCount);
}

/** `billingModule` is null in a runtime without it, where the store counts as unavailable. */
export function createStoreEntitlementService(
  billingModule: StoreBillingModule | null,
  getCurrentTime: () => Date,
): EntitlementService {
  function requireModule(): StoreBillingModule {
    if (billingModule === null)
      throw new Error("The StoreBilling native module is not available");
    return billingModule;
  }

  async function selectOffer(productId: string): Promise<StoreOffer> {
    const offers = await requireModule().getOffers(productId);
    if (offers.length === 0)
      throw new Error(`The store has no offer for productId "${productId}"`);
    return offers.find(({ trialPeriod }) => trialPeriod) ?? offers[0];
  }

  return {
    getOffer: async () => {
      const { localPrice, billingPeriod, trialPeriod } =
        await selectOffer(PRO_PRODUCT_ID);
      return {
        productId: PRO_PRODUCT_ID,
        localPrice,
        billingPeriod: parseDuration(billingPeriod)[0],
        trialDays: trialPeriod ? countDays(trialPeriod) : 0,
      };
    },
    startTrial: async (productId) => {
      const { offerToken } = await selectOffer(productId);
      return requireModule().purchaseOffer(productId, offerToken ?? null);
    },
    restore: async () => requireModule().syncPurchases(),
    getEntitlement: async () => {
      const purchases = await requireModule().getPurchases(PRO_PRODUCT_ID);
      const purchase = purchases.find(({ state }) => state === "purchased");
      if (!purchase) return FREE_STATUS;
      const expiry =
        purchase.expiryTimeMs ??
        estimateExpiry(purchase.purchaseTimeMs, getCurrentTime());
      return {
        isPro: true,
        source: purchase.isTrial ? "trial" : "subscription",
        expiresAt: new Date(expiry).toISOString(),
      };
    },
    subscribeToUpdates: (listener) => {
      const subscription = billingModule?.addListener(
        "onPurchasesChanged",
        listener,
      );
      return () => subscription?.remove();
    },
  };
}
