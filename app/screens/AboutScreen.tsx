import Constants from "expo-constants";
import FileText from "lucide-react-native/icons/file-text";
import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BrandMark } from "@/components/ui/BrandMark";
import { BrandPanel } from "@/components/ui/BrandPanel";
import { ListCard } from "@/components/ui/DividedList";
import { Header } from "@/components/ui/Header";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen, ScrollPage } from "@/components/ui/Screen";
import { MAX_READING_WIDTH, RADIUS, SPACING } from "@/config/theme/metrics";

import type { ScreenProps } from "../navigation/routes";

export function AboutScreen({
  navigation,
}: ScreenProps<"About">): ReactElement {
  return (
    <Screen>
      <Header title="About" onBack={navigation.goBack} />
      <ScrollPage maxWidth={MAX_READING_WIDTH}>
        <BrandPanel style={styles.brand}>
          <BrandMark width={96} strokeWidth={4} />
          <AppText variant="metric" color="onBrand">
            Specline
          </AppText>
          <AppText color="onBrandMuted">{`Version ${Constants.expoConfig?.version}`}</AppText>
        </BrandPanel>
        <Notice
          tone="success"
          title="Your data stays on this device"
          message="Specline has no account, server or analytics, and collects nothing."
        />
        <Notice
          tone="warning"
          title="History is not backed up"
          message="Deleting the app or losing this device loses your results. Share the ones you need to keep."
        />
        <ListCard>
          <ListRow
            icon={ShieldCheck}
            title="Privacy"
            onPress={() => navigation.navigate("Legal", { title: "Privacy" })}
          />
          <ListRow
            icon={FileText}
            title="Terms"
            onPress={() => navigation.navigate("Legal", { title: "Terms" })}
          />
          <ListRow
            icon={Scale}
            title="Licences"
            onPress={() => navigation.navigate("Licenses")}
          />
        </ListCard>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
});
