import { createStore, type StoreApi } from "zustand/vanilla";

import {
  entitlementSchema,
  hasProAccess,
  type Entitlement,
} from "@/domain/entitlement/entitlement";
import { createValidator } from "@/domain/schemas";
import type { PurchaseOutcome } from "@/services/billing/entitlementService";
import type { Services } from "@/services/services";
import { encodeRecord, readRecord } from "@/services/storage/records";
import type { TaskQueue } from "@/services/storage/taskQueue";
import { ignoreRejection } from "@/utils/ignoreRejection";

const ENTITLEMENT_RECORD = {
  key: "entitlement",
  validate: createValidator(entitlementSchema),
};

export type BillingOutcome =
  | PurchaseOutcome
  | "restored"
  | "nothingToRestore"
  | "unconfirmed"
  | "unavailable";

export interface EntitlementState {
  entitlement: Entitlement | null;
  /** The result of the latest `checkProAccess`. */
  hasPro: boolean;
  /** Applies the grace rule at the current time. */
  checkProAccess: () => boolean;
  loadEntitlement: () => Promise<void>;
  /** Never rejects: while the store is unavailable, the last known entitlement stands. */
  refreshEntitlement: () => Promise<void>;
  purchasePro: (productId: string) => Promise<BillingOutcome>;
  restorePurchases: () => Promise<BillingOutcome>;
}

export function createEntitlementStore(
  services: Services,
  { enqueueTask }: TaskQueue,
): StoreApi<EntitlementState> {
  const { storage, entitlementService, getCurrentTime } = services;
  let startedRequestCount = 0;
  let appliedRequestNumber = 0;

  return createStore<EntitlementState>((set, get) => {
    async function fetchEntitlement(): Promise<void> {
      startedRequestCount += 1;
      const requestNumber = startedRequestCount;
      const status = await entitlementService.getEntitlement();
      // Offline, a store answers from its cache and cannot see a renewal, so the grace rule applies instead.
      if (!status.isPro && (await services.isOffline()))
        throw new Error("Cannot verify a missing entitlement while offline");
      // A slow response from before a purchase must not undo it.
      if (requestNumber < appliedRequestNumber) return;
      appliedRequestNumber = requestNumber;
      const entitlement = {
        ...status,
        lastVerifiedAt: getCurrentTime().toISOString(),
      };
      set({ entitlement });
      // The record only caches the store's answer; the next refresh writes it again.
      void ignoreRejection(
        enqueueTask(() =>
          storage.setItem(ENTITLEMENT_RECORD.key, encodeRecord(entitlement)),
        ),
      );
    }

    return {
      entitlement: null,
      hasPro: false,
      checkProAccess: () => {
        set({ hasPro: hasProAccess(get().entitlement, getCurrentTime()) });
        return get().hasPro;
      },
      loadEntitlement: async () => {
        const result = await enqueueTask(() =>
          readRecord(storage, ENTITLEMENT_RECORD),
        );
        if (result.status === "ok") set({ entitlement: result.value });
        get().checkProAccess();
      },
      refreshEntitlement: async () => {
        await ignoreRejection(fetchEntitlement());
        get().checkProAccess();
      },
      purchasePro: async (productId) => {
        const outcome = await entitlementService
          .startTrial(productId)
          .catch(() => "unavailable" as const);
        if (outcome !== "purchased") return outcome;
        await get().refreshEntitlement();
        return get().hasPro ? "purchased" : "unconfirmed";
      },
      restorePurchases: async () => {
        try {
          await entitlementService.restore();
          await fetchEntitlement();
        } catch {
          return "unavailable";
        }
        return get().checkProAccess() ? "restored" : "nothingToRestore";
      },
    };
  });
}
