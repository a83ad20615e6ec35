import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { TOOL_CATALOG } from "@/config/toolCatalog";
import { TOOL_ICONS } from "@/config/toolIcons";
import type { ToolId } from "@/domain/tools/toolId";

interface ToolNameProps {
  toolId: ToolId;
  hasQuestion?: boolean;
}

export function ToolName({
  toolId,
  hasQuestion = false,
}: ToolNameProps): ReactElement {
  const { name, question } = TOOL_CATALOG[toolId];
  return (
    <Row gap={hasQuestion ? "md" : "sm"}>
      <IconTile icon={TOOL_ICONS[toolId]} size={hasQuestion ? 40 : 32} />
      <Column isFlexible>
        <AppText variant="control">{name}</AppText>
        {hasQuestion && <AppText variant="caption">{question}</AppText>}
      </Column>
    </Row>
  );
}
