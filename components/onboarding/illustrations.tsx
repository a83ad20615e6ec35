import EyeOff from "lucide-react-native/icons/eye-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserX from "lucide-react-native/icons/user-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";

import { ToolName } from "@/components/home/ToolName";
import { SectionContent } from "@/components/report/SectionView";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { Grid } from "@/components/ui/Grid";
import { IconTile } from "@/components/ui/IconTile";
import { FREE_TOOL_IDS } from "@/domain/entitlement/toolAccess";
import { formatHeadline } from "@/domain/report/headline";
import { capabilityDefinition } from "@/domain/tools/capability/capabilityDefinition";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

const PRIVACY_FACTS = [
  { icon: WifiOff, text: "No signal needed" },
  { icon: UserX, text: "No account to create" },
  { icon: EyeOff, text: "No data collected" },
];

export function ResultIllustration(): ReactElement {
  const formatter = useNumberFormatter();
  const { sampleInputs, calculateOutputs, buildReport } = capabilityDefinition;
  const { headline, verdict, sections } = buildReport(
    sampleInputs,
    calculateOutputs(sampleInputs),
    formatter,
  );
  return (
    <>
      <Row style={[flexStyles.spaceBetween, flexStyles.wrap]}>
        <AppText variant="metric">
          {formatHeadline(headline, formatter)}
        </AppText>
        <Badge {...verdict.badge} />
      </Row>
      <SectionContent section={sections[0]} />
    </>
  );
}

export function PrivacyIllustration(): ReactElement {
  return (
    <Column gap="xl">
      <Column gap="md" style={flexStyles.center}>
        <IconTile
          icon={ShieldCheck}
          size={104}
          color="success"
          background="successSurface"
        />
        <AppText variant="verdict" align="center">
          Stays on this device
        </AppText>
      </Column>
      <Grid columnCount={PRIVACY_FACTS.length} gap="sm">
        {PRIVACY_FACTS.map(({ icon, text }) => (
          <Column key={text} gap="sm" style={flexStyles.center}>
            <IconTile icon={icon} />
            <AppText variant="label" align="center">
              {text}
            </AppText>
          </Column>
        ))}
      </Grid>
    </Column>
  );
}

export function FreeToolsIllustration(): ReactElement {
  return (
    <>
      {FREE_TOOL_IDS.map((toolId) => (
        <ToolName key={toolId} toolId={toolId} hasQuestion />
      ))}
    </>
  );
}
