import type { ComponentProps, ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import type { BillingOutcome } from "@/stores/entitlementStore";

export const BILLING_NOTICES: Record<
  BillingOutcome,
  ComponentProps<typeof Notice>
> = {
  purchased: { tone: "success", title: "Pro is unlocked" },
  restored: { tone: "success", title: "Pro is restored" },
  cancelled: {
    tone: "neutral",
    title: "Purchase cancelled",
    message: "Nothing has changed.",
  },
  declined: {
    tone: "danger",
    title: "The store declined the purchase",
    message: "Nothing has changed. Check your payment method.",
  },
  pending: {
    tone: "warning",
    title: "Waiting for approval or payment",
    message: "Pro unlocks as soon as the store confirms it.",
  },
  unconfirmed: {
    tone: "warning",
    title: "The store has not confirmed Pro yet",
    message:
      "Don’t buy again. Tap Restore in a moment, or check Manage subscription in Settings.",
  },
  nothingToRestore: {
    tone: "neutral",
    title: "Nothing to restore",
    message: "This store account has no active Pro subscription.",
  },
  unavailable: {
    tone: "warning",
    title: "Store unavailable — try again when online",
    message: "The five free tools keep working.",
  },
};

export function BillingNotice({
  outcome,
}: {
  outcome: BillingOutcome | null;
}): ReactElement | null {
  return outcome && <Notice isAnnounced {...BILLING_NOTICES[outcome]} />;
}
