import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Header } from "@/components/ui/Header";
import { Screen, ScrollPage } from "@/components/ui/Screen";
import { LEGAL_PAGES } from "@/config/legalPages";
import { MAX_READING_WIDTH } from "@/config/theme/metrics";

import type { ScreenProps } from "../navigation/routes";

export function LegalScreen({
  navigation,
  route,
}: ScreenProps<"Legal">): ReactElement {
  const { title } = route.params;
  return (
    <Screen>
      <Header title={title} onBack={navigation.goBack} />
      <ScrollPage maxWidth={MAX_READING_WIDTH}>
        {LEGAL_PAGES[title].map(({ heading, text }) => (
          <Card key={heading} title={heading}>
            <AppText>{text}</AppText>
          </Card>
        ))}
      </ScrollPage>
    </Screen>
  );
}
