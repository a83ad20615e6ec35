import type { ReactElement } from "react";

import licenses from "@/assets/licenses.json";
import { AppText } from "@/components/ui/AppText";
import { Disclosure } from "@/components/ui/Disclosure";
import { ListCard } from "@/components/ui/DividedList";
import { Header } from "@/components/ui/Header";
import { Screen, ScrollPage } from "@/components/ui/Screen";
import { MAX_READING_WIDTH } from "@/config/theme/metrics";

import type { ScreenProps } from "../navigation/routes";

export function LicensesScreen({
  navigation,
}: ScreenProps<"Licenses">): ReactElement {
  return (
    <Screen>
      <Header
        title="Licences"
        subtitle="Open-source software in Specline"
        onBack={navigation.goBack}
      />
      <ScrollPage maxWidth={MAX_READING_WIDTH}>
        <ListCard>
          {licenses.map(({ name, license, text }) => (
            <Disclosure key={name} title={name}>
              <AppText variant="captionStrong">{license}</AppText>
              <AppText variant="caption">{text}</AppText>
            </Disclosure>
          ))}
        </ListCard>
      </ScrollPage>
    </Screen>
  );
}
