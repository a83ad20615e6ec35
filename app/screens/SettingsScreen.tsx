import BookOpen from "lucide-react-native/icons/book-open";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";

import { DecimalsCard } from "@/components/settings/DecimalsCard";
import { DeleteHistoryRow } from "@/components/settings/DeleteHistoryRow";
import { PlanCard } from "@/components/settings/PlanCard";
import { ListCard } from "@/components/ui/DividedList";
import { Header } from "@/components/ui/Header";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen, ScrollPage } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { MAX_READING_WIDTH } from "@/config/theme/metrics";
import { useAppStore } from "@/hooks/useAppContext";

import { useAppNavigation } from "../navigation/routes";

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const hasStorageFailed = useAppStore(
    "settings",
    (state) => state.hasStorageFailed,
  );
  return (
    <Screen>
      <Header title="Settings" />
      <ScrollPage maxWidth={MAX_READING_WIDTH}>
        {hasStorageFailed && (
          <Notice
            tone="warning"
            title="Settings can’t be read or saved"
            message="A change lasts only until you close the app."
          />
        )}
        <Section title="Results">
          <DecimalsCard />
        </Section>
        <Section title="Your plan">
          <PlanCard onOpenPro={() => navigation.navigate("Pro")} />
        </Section>
        <Section title="Help">
          <ListCard>
            <ListRow
              icon={BookOpen}
              title="Formula reference"
              detail="Formulas, constants and examples"
              onPress={() => navigation.navigate("FormulaIndex")}
            />
            <ListRow
              icon={Info}
              title="About"
              detail="Version, privacy and licences"
              onPress={() => navigation.navigate("About")}
            />
          </ListCard>
        </Section>
        <Section title="Your data">
          <ListCard>
            <DeleteHistoryRow />
          </ListCard>
        </Section>
      </ScrollPage>
    </Screen>
  );
}
