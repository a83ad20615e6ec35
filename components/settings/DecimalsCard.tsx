import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { flexStyles, Row } from "@/components/ui/Flex";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { DECIMALS_OPTIONS } from "@/domain/settings";
import { useAppStore } from "@/hooks/useAppContext";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

const EXAMPLE_INDEX = 1.1986234;
const OPTIONS = DECIMALS_OPTIONS.map((value) => ({
  value,
  label: String(value),
}));

export function DecimalsCard(): ReactElement {
  const formatter = useNumberFormatter();
  const { settings, changeSettings } = useAppStore(
    "settings",
    (state) => state,
  );
  return (
    <Card
      title="Decimal places"
      subtitle="Also applies to saved results. Measurements always keep their own decimals."
    >
      <SegmentedControl
        label="Decimal places"
        options={OPTIONS}
        value={settings.decimals}
        onChange={(decimals) => changeSettings({ decimals })}
      />
      <Row accessible style={flexStyles.spaceBetween}>
        <AppText variant="caption">Example</AppText>
        <AppText variant="title">{`Cpk ${formatter.formatStatistic(EXAMPLE_INDEX)}`}</AppText>
      </Row>
    </Card>
  );
}
