import type { ReactElement } from "react";

import { ListCard } from "@/components/ui/DividedList";
import { Header } from "@/components/ui/Header";
import { ListRow } from "@/components/ui/ListRow";
import { Screen, ScrollPage } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { MAX_READING_WIDTH } from "@/config/theme/metrics";
import {
  listGroupTools,
  TOOL_CATALOG,
  TOOL_GROUPS,
} from "@/config/toolCatalog";
import { TOOL_ICONS } from "@/config/toolIcons";

import type { ScreenProps } from "../navigation/routes";

export function FormulaIndexScreen({
  navigation,
}: ScreenProps<"FormulaIndex">): ReactElement {
  return (
    <Screen>
      <Header
        title="Formula reference"
        subtitle="Formulas, constants and examples"
        onBack={navigation.goBack}
      />
      <ScrollPage maxWidth={MAX_READING_WIDTH}>
        {TOOL_GROUPS.map((group) => (
          <Section key={group} title={group}>
            <ListCard>
              {listGroupTools(group).map((toolId) => {
                const { name, subtitle } = TOOL_CATALOG[toolId];
                return (
                  <ListRow
                    key={toolId}
                    icon={TOOL_ICONS[toolId]}
                    title={name}
                    detail={subtitle}
                    onPress={() => navigation.navigate("Formula", { toolId })}
                  />
                );
              })}
            </ListCard>
          </Section>
        ))}
      </ScrollPage>
    </Screen>
  );
}
