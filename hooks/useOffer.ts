import { useEffect, useState } from "react";

import type { Offer } from "@/services/billing/entitlementService";
import type { Services } from "@/services/services";

import { useServices } from "./useAppContext";

export const OFFER_TIMEOUT_MS = 8000;

export type OfferState =
  | { status: "loading" }
  | { status: "unavailable" }
  | { status: "ready"; offer: Offer };

async function requestOffer({
  isOffline,
  entitlementService,
}: Services): Promise<OfferState> {
  try {
    return (await isOffline())
      ? { status: "unavailable" }
      : { status: "ready", offer: await entitlementService.getOffer() };
  } catch {
    return { status: "unavailable" };
  }
}

export function useOffer(): { offerState: OfferState; retryOffer: () => void } {
  const services = useServices();
  const [offerState, setOfferState] = useState<OfferState>({
    status: "loading",
  });
  const isLoading = offerState.status === "loading";

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    const timer = setTimeout(
      () => setOfferState({ status: "unavailable" }),
      OFFER_TIMEOUT_MS,
    );
    void requestOffer(services).then(
      (state) => isCurrent && setOfferState(state),
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isLoading, services]);

  return { offerState, retryOffer: () => setOfferState({ status: "loading" }) };
}
