import type { ReactElement } from "react";
import { View } from "react-native";

import { SectionView } from "@/components/report/SectionView";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { NumberTag } from "@/components/ui/NumberTag";
import type {
  ExampleSection,
  ReferenceSection,
  SymbolsSection,
} from "@/domain/reference/formulaPage";

import { FormulaView } from "./FormulaView";

function SymbolsCard({ title, symbols }: SymbolsSection): ReactElement {
  return (
    <Card title={title}>
      {symbols.map(({ symbol, meaning }) => (
        <Row key={symbol} accessible style={flexStyles.alignStart}>
          <View style={{ width: "28%" }}>
            <AppText variant="bodyStrong">{symbol}</AppText>
          </View>
          <AppText style={flexStyles.fill}>{meaning}</AppText>
        </Row>
      ))}
    </Card>
  );
}

function ExampleCard({
  title,
  introduction,
  steps,
}: ExampleSection): ReactElement {
  return (
    <Card title={title}>
      <AppText>{introduction}</AppText>
      {steps.map((step, index) => (
        <Row key={step} accessible gap="md" style={flexStyles.alignStart}>
          <NumberTag number={index + 1} />
          <AppText style={flexStyles.fill}>{step}</AppText>
        </Row>
      ))}
    </Card>
  );
}

export function ReferenceSectionView({
  section,
}: {
  section: ReferenceSection;
}): ReactElement {
  switch (section.kind) {
    case "formulas":
      return (
        <Card title={section.title}>
          <Column gap="lg">
            {section.formulas.map((formula) => (
              <FormulaView key={formula.name} {...formula} />
            ))}
          </Column>
        </Card>
      );
    case "symbols":
      return <SymbolsCard {...section} />;
    case "example":
      return <ExampleCard {...section} />;
    default:
      return <SectionView section={section} />;
  }
}
