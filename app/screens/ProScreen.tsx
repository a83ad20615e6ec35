import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";

import { BILLING_NOTICES, BillingNotice } from "@/components/pro/BillingNotice";
import { OfferCard } from "@/components/pro/OfferCard";
import { ProHero } from "@/components/pro/ProHero";
import { ProToolList } from "@/components/pro/ProToolList";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { Footer, PageContent, Screen } from "@/components/ui/Screen";
import { MAX_READING_WIDTH } from "@/config/theme/metrics";
import { useAppStore } from "@/hooks/useAppContext";
import { useBilling } from "@/hooks/useBilling";
import { useOffer } from "@/hooks/useOffer";

import type { ScreenProps } from "../navigation/routes";
import { useToolNavigation } from "../navigation/useToolNavigation";

export function ProScreen({
  navigation,
  route,
}: ScreenProps<"Pro">): ReactElement {
  const { offerState, retryOffer } = useOffer();
  const { activeRequest, outcome, purchasePro, restorePurchases } =
    useBilling();
  const { switchToTool } = useToolNavigation();
  const hasPro = useAppStore("entitlement", (state) => state.hasPro);
  const showToast = useAppStore("toast", (state) => state.showToast);
  const isFocused = useIsFocused();
  const scrollView = useRef<ScrollView>(null);
  const offer = offerState.status === "ready" ? offerState.offer : null;

  const leaveScreen = useLatestCallback(() => {
    showToast(BILLING_NOTICES.purchased.title);
    if (route.params) switchToTool(route.params);
    else navigation.popTo("Tabs");
  });

  useEffect(() => {
    if (hasPro && isFocused) leaveScreen();
  }, [hasPro, isFocused, leaveScreen]);

  useEffect(() => {
    if (outcome !== null) scrollView.current?.scrollTo({ y: 0 });
  }, [outcome]);

  return (
    <Screen>
      <ProHero toolId={route.params?.toolId} onClose={navigation.goBack} />
      <ScrollView ref={scrollView}>
        <PageContent maxWidth={MAX_READING_WIDTH}>
          <BillingNotice
            outcome={outcome === offerState.status ? null : outcome}
          />
          <OfferCard offerState={offerState} />
          <ProToolList />
        </PageContent>
      </ScrollView>
      <Footer maxWidth={MAX_READING_WIDTH}>
        {offerState.status === "unavailable" ? (
          <Button label="Retry" onPress={retryOffer} />
        ) : (
          <Button
            label={offer?.trialDays === 0 ? "Subscribe" : "Start trial"}
            isDisabled={offer === null || activeRequest !== null}
            isBusy={activeRequest === "purchase"}
            onPress={() => offer && purchasePro(offer.productId)}
          />
        )}
        <Row style={styles.links}>
          <Button
            variant="link"
            label="Restore"
            isDisabled={activeRequest !== null}
            isBusy={activeRequest === "restore"}
            onPress={restorePurchases}
          />
          <Button
            variant="link"
            label="Terms"
            onPress={() => navigation.navigate("Legal", { title: "Terms" })}
          />
          <Button
            variant="link"
            label="Privacy"
            onPress={() => navigation.navigate("Legal", { title: "Privacy" })}
          />
        </Row>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: "space-around" } });
