import Sparkles from "lucide-react-native/icons/sparkles";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { BrandPanel } from "@/components/ui/BrandPanel";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import {
  MAX_BAR_FONT_SCALE,
  MAX_READING_WIDTH,
  SPACING,
} from "@/config/theme/metrics";
import { TOOL_CATALOG } from "@/config/toolCatalog";
import { TOOL_ICONS } from "@/config/toolIcons";
import type { ToolId } from "@/domain/tools/toolId";
import { useLayout, usePagePadding } from "@/hooks/useLayout";

interface ProHeroProps {
  toolId: ToolId | undefined;
  onClose: () => void;
}

export function ProHero({ toolId, onClose }: ProHeroProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { isCompact, isShort } = useLayout();
  const paddingHorizontal = usePagePadding(MAX_READING_WIDTH);
  const isCondensed = isCompact || isShort;
  const padding = isCondensed ? SPACING.sm : SPACING.xl;
  const tool = toolId && TOOL_CATALOG[toolId];
  return (
    <BrandPanel
      style={{
        paddingHorizontal,
        paddingTop: top + padding,
        paddingBottom: padding,
      }}
    >
      <Row style={flexStyles.alignStart}>
        <Column isFlexible gap="md">
          {!isCondensed && (
            <IconTile
              icon={toolId ? TOOL_ICONS[toolId] : Sparkles}
              size={56}
              color="onBrand"
              background="brandControl"
            />
          )}
          <Column>
            <AppText
              variant={isCondensed ? "verdict" : "metric"}
              color="onBrand"
              role="heading"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {tool ? `${tool.name} is part of Pro` : "Specline Pro"}
            </AppText>
            <AppText
              color="onBrandMuted"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {tool
                ? `${tool.subtitle}. ${tool.question}`
                : "All 15 tools, each with a plain answer."}
            </AppText>
          </Column>
        </Column>
        <IconButton variant="header" icon={X} label="Close" onPress={onClose} />
      </Row>
    </BrandPanel>
  );
}
