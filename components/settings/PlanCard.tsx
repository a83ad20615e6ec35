import ExternalLink from "lucide-react-native/icons/external-link";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { BillingNotice } from "@/components/pro/BillingNotice";
import { Card } from "@/components/ui/Card";
import { DividedList } from "@/components/ui/DividedList";
import { ListRow } from "@/components/ui/ListRow";
import { SPACING } from "@/config/theme/metrics";
import { useAppStore } from "@/hooks/useAppContext";
import { useBilling } from "@/hooks/useBilling";
import { openSubscriptionSettings } from "@/services/billing/openSubscriptionSettings";

export function PlanCard({
  onOpenPro,
}: {
  onOpenPro: () => void;
}): ReactElement {
  const { hasPro, entitlement } = useAppStore("entitlement", (state) => state);
  const showToast = useAppStore("toast", (state) => state.showToast);
  const { activeRequest, outcome, restorePurchases } = useBilling();
  const proName = entitlement?.source === "trial" ? "Pro, free trial" : "Pro";
  const isRestoring = activeRequest !== null;

  function manageSubscription(): void {
    openSubscriptionSettings().catch(() =>
      showToast(
        "The store didn’t open. Find Subscriptions in your store account.",
      ),
    );
  }

  return (
    <>
      <Card
        title={hasPro ? proName : "Free"}
        subtitle={
          hasPro
            ? "All 15 tools are unlocked."
            : "5 of the 15 tools. Saved results always open."
        }
        style={styles.card}
      >
        <DividedList>
          {!hasPro && (
            <ListRow
              icon={Sparkles}
              title="See Specline Pro"
              onPress={onOpenPro}
            />
          )}
          <ListRow
            kind="action"
            icon={RotateCcw}
            title="Restore purchases"
            detail={isRestoring ? "Asking the store…" : undefined}
            isDisabled={isRestoring}
            onPress={restorePurchases}
          />
          <ListRow
            kind="action"
            icon={ExternalLink}
            title="Manage subscription"
            onPress={manageSubscription}
          />
        </DividedList>
      </Card>
      <BillingNotice outcome={outcome} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
