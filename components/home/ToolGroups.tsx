import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Grid } from "@/components/ui/Grid";
import { Section } from "@/components/ui/Section";
import { SPACING } from "@/config/theme/metrics";
import { listGroupTools, TOOL_GROUPS } from "@/config/toolCatalog";
import type { ToolId } from "@/domain/tools/toolId";
import { useLayout, type Layout } from "@/hooks/useLayout";

import { ToolTile } from "./ToolTile";

function getColumnCount({
  isTablet,
  isWideTablet,
  isLargeText,
}: Layout): number {
  const tabletColumnCount = isWideTablet ? 4 : 3;
  return (isTablet ? tabletColumnCount : 2) - (isLargeText ? 1 : 0);
}

export function ToolGroups({
  onOpenTool,
}: {
  onOpenTool: (toolId: ToolId) => void;
}): ReactElement {
  const columnCount = getColumnCount(useLayout());
  return (
    <View style={styles.groups}>
      {TOOL_GROUPS.map((group) => {
        const toolIds = listGroupTools(group);
        const isHalfWidth = toolIds.length * 2 === columnCount;
        return (
          <View
            key={group}
            style={isHalfWidth ? styles.halfWidth : styles.fullWidth}
          >
            <Section title={group}>
              <Grid columnCount={isHalfWidth ? toolIds.length : columnCount}>
                {toolIds.map((toolId) => (
                  <ToolTile
                    key={toolId}
                    toolId={toolId}
                    onPress={() => onOpenTool(toolId)}
                  />
                ))}
              </Grid>
            </Section>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  fullWidth: { width: "100%" },
  halfWidth: { flexBasis: "40%", flexGrow: 1 },
});
