import type { LucideIcon } from "lucide-react-native";
import Activity from "lucide-react-native/icons/activity";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Crosshair from "lucide-react-native/icons/crosshair";
import Hand from "lucide-react-native/icons/hand";
import ListPlus from "lucide-react-native/icons/list-plus";
import Ruler from "lucide-react-native/icons/ruler";
import Search from "lucide-react-native/icons/search";
import Shrink from "lucide-react-native/icons/shrink";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import type { NextStep, NextStepKind } from "@/domain/report/report";
import { useColors } from "@/hooks/useColors";

const STEP_ICONS: Record<NextStepKind, LucideIcon> = {
  center: Crosshair,
  reduce: Shrink,
  investigate: Search,
  measure: Ruler,
  collect: ListPlus,
  monitor: Activity,
  proceed: ArrowRight,
  stop: Hand,
};

export function NextStepCard({ kind, title, body }: NextStep): ReactElement {
  const colors = useColors();
  return (
    <Card
      style={{ backgroundColor: colors.tint, borderColor: colors.tintBorder }}
    >
      <Row gap="md" style={flexStyles.alignStart}>
        <IconTile icon={STEP_ICONS[kind]} color="onBrand" background="button" />
        <Column isFlexible gap="xs">
          <AppText variant="overline" color="link">
            What to do next
          </AppText>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText>{body}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
