import { format } from "date-fns/format";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { TOOL_CATALOG } from "@/config/toolCatalog";
import { TOOL_ICONS } from "@/config/toolIcons";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import type { CalculationSummary } from "@/domain/history/calculation";
import { formatHeadline } from "@/domain/report/headline";
import { useLayout } from "@/hooks/useLayout";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

function listAttributes({
  toolId,
  updatedAt,
  isSample,
}: CalculationSummary): string[] {
  return [
    TOOL_CATALOG[toolId].name,
    format(updatedAt, "HH:mm"),
    ...(isSample ? ["Sample"] : []),
  ];
}

/** Returns what a screen reader says for a History row. */
export function describeSummary(
  summary: CalculationSummary,
  formatter: NumberFormatter,
): string {
  const { title, headline, badge, isFavorite } = summary;
  return [
    title,
    formatHeadline(headline, formatter),
    badge.label,
    ...listAttributes(summary),
    ...(isFavorite ? ["in Favorites"] : []),
  ].join(", ");
}

export function SummaryView({
  summary,
}: {
  summary: CalculationSummary;
}): ReactElement {
  const formatter = useNumberFormatter();
  const { isCompact } = useLayout();
  return (
    <Row gap="md">
      {!isCompact && <IconTile icon={TOOL_ICONS[summary.toolId]} />}
      <Column isFlexible>
        <Row style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {summary.title}
          </AppText>
          <AppText variant="bodyStrong" style={styles.trailing}>
            {formatHeadline(summary.headline, formatter)}
          </AppText>
        </Row>
        <Row style={styles.line}>
          <Row gap="xs" style={flexStyles.shrink}>
            {summary.isFavorite && (
              <Icon icon={Star} color="link" size={12} isFilled />
            )}
            <AppText variant="caption" style={flexStyles.shrink}>
              {listAttributes(summary).join(" · ")}
            </AppText>
          </Row>
          <Row style={styles.trailing}>
            <Badge {...summary.badge} isInline />
          </Row>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexWrap: "wrap", alignItems: "flex-start", rowGap: 0 },
  title: { flexBasis: 100, flexGrow: 1 },
  trailing: { flexShrink: 1, marginLeft: "auto" },
});
