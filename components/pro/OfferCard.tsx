import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { LoadingState } from "@/components/ui/LoadingState";
import { SPACING } from "@/config/theme/metrics";
import { formatQuantity } from "@/domain/formatting/phrases";
import { createThemedStyles } from "@/hooks/useColors";
import type { OfferState } from "@/hooks/useOffer";

import { BillingNotice } from "./BillingNotice";

export function OfferCard({
  offerState,
}: {
  offerState: OfferState;
}): ReactElement {
  const styles = useStyles();
  if (offerState.status === "loading")
    return <LoadingState message="Asking the store for your price…" />;
  if (offerState.status === "unavailable")
    return <BillingNotice outcome="unavailable" />;
  const {
    localPrice,
    billingPeriod: { count, unit },
    trialDays,
  } = offerState.offer;
  const trialText =
    trialDays > 0 ? `First ${formatQuantity(trialDays, "day")} free. ` : "";
  return (
    <Card style={styles.card}>
      <AppText variant="screenTitle">{`${localPrice} ${count === 1 ? `a ${unit}` : `every ${formatQuantity(count, unit)}`}`}</AppText>
      <AppText variant="caption">{`${trialText}Renews automatically at this price until you cancel in your store account.`}</AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, borderWidth: 2, borderColor: colors.button },
}));
