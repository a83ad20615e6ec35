import type { ReactElement } from "react";

import { ReferenceSectionView } from "@/components/reference/ReferenceSectionView";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { flexStyles, Row } from "@/components/ui/Flex";
import { Header } from "@/components/ui/Header";
import { IconTile } from "@/components/ui/IconTile";
import { Screen, ScrollPage } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { TOOL_CATALOG } from "@/config/toolCatalog";
import { TOOL_ICONS } from "@/config/toolIcons";

import type { ScreenProps } from "../navigation/routes";
import { TOOL_REGISTRY } from "../toolRegistry";

export function FormulaScreen({
  navigation,
  route,
}: ScreenProps<"Formula">): ReactElement {
  const { toolId } = route.params;
  const { name, question } = TOOL_CATALOG[toolId];
  const { introduction, sections } = TOOL_REGISTRY[toolId].formulaPage;
  const cards = sections.map((section) => (
    <ReferenceSectionView key={section.title} section={section} />
  ));
  const firstColumnCount = Math.floor(cards.length / 2);
  return (
    <Screen>
      <Header
        title={name}
        subtitle="Formula reference"
        onBack={navigation.goBack}
      />
      <ScrollPage>
        <TwoColumns>
          <>
            <Card>
              <Row gap="md">
                <IconTile icon={TOOL_ICONS[toolId]} />
                <AppText
                  variant="verdict"
                  role="heading"
                  style={flexStyles.fill}
                >
                  {question}
                </AppText>
              </Row>
              <AppText>{introduction}</AppText>
            </Card>
            {cards.slice(0, firstColumnCount)}
          </>
          {cards.slice(firstColumnCount)}
        </TwoColumns>
      </ScrollPage>
    </Screen>
  );
}
