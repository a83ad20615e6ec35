import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { useCardStyles } from "@/components/ui/Card";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/config/theme/metrics";
import { TOOL_CATALOG } from "@/config/toolCatalog";
import { TOOL_ICONS } from "@/config/toolIcons";
import { isToolLocked } from "@/domain/entitlement/toolAccess";
import type { ToolId } from "@/domain/tools/toolId";
import { useAppStore } from "@/hooks/useAppContext";

interface ToolTileProps {
  toolId: ToolId;
  onPress: () => void;
}

export function ToolTile({ toolId, onPress }: ToolTileProps): ReactElement {
  const cardStyles = useCardStyles();
  const isLocked = useAppStore("entitlement", (state) =>
    isToolLocked(toolId, state.hasPro),
  );
  const { name, question } = TOOL_CATALOG[toolId];
  return (
    <Touchable
      label={isLocked ? `${name}, Pro` : name}
      accessibilityHint={question}
      onPress={onPress}
      style={[cardStyles.surface, styles.tile]}
    >
      <Row style={[flexStyles.spaceBetween, flexStyles.alignStart]}>
        <IconTile icon={TOOL_ICONS[toolId]} />
        {isLocked && <Badge label="Pro" tone="neutral" icon={Lock} />}
      </Row>
      <Column>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption">{question}</AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
  },
});
