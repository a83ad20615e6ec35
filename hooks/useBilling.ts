import { useState } from "react";

import type { BillingOutcome } from "@/stores/entitlementStore";

import { useStores } from "./useAppContext";

type BillingRequest = "purchase" | "restore";

interface Billing {
  activeRequest: BillingRequest | null;
  /** The outcome of the last finished request. */
  outcome: BillingOutcome | null;
  purchasePro: (productId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export function useBilling(): Billing {
  const { entitlement } = useStores();
  const [state, setState] = useState<
    Pick<Billing, "activeRequest" | "outcome">
  >({ activeRequest: null, outcome: null });

  async function trackRequest(
    activeRequest: BillingRequest,
    request: Promise<BillingOutcome>,
  ): Promise<void> {
    setState({ activeRequest, outcome: null });
    setState({ activeRequest: null, outcome: await request });
  }

  return {
    ...state,
    purchasePro: (productId) =>
      trackRequest("purchase", entitlement.getState().purchasePro(productId)),
    restorePurchases: () =>
      trackRequest("restore", entitlement.getState().restorePurchases()),
  };
}
