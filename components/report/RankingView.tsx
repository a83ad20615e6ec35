import type { ReactElement } from "react";

import { ProgressBar } from "@/components/charts/ProgressBar";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { NumberTag } from "@/components/ui/NumberTag";
import { Pager } from "@/components/ui/Pager";
import type { RankingSection } from "@/domain/report/report";
import { usePagination } from "@/hooks/usePagination";

const PAGE_SIZE = 10;

export function RankingView({
  section: { items, thresholdPercent },
}: {
  section: RankingSection;
}): ReactElement {
  const pagination = usePagination(items.length, PAGE_SIZE);
  const { startIndex, endIndex } = pagination;
  return (
    <Column gap="md">
      <Pager pagination={pagination} />
      {items
        .slice(startIndex, endIndex)
        .map(
          ({ title, scoreText, percent, factors, details, alert }, offset) => (
            <Card key={offset}>
              <Row accessible style={flexStyles.alignStart}>
                <NumberTag number={startIndex + offset + 1} />
                <AppText variant="bodyStrong" style={flexStyles.fill}>
                  {title}
                </AppText>
                <AppText variant="title">{scoreText}</AppText>
              </Row>
              <ProgressBar
                percent={percent}
                color={alert === null ? "chartLine" : "chartOrange"}
                thresholdPercents={[thresholdPercent]}
              />
              <Column accessible gap="xs">
                <AppText variant="label">{factors.join(" × ")}</AppText>
                {details.map((detail) => (
                  <AppText key={detail} variant="caption">
                    {detail}
                  </AppText>
                ))}
              </Column>
              {alert !== null && (
                <Badge label={alert} tone="warning" isInline />
              )}
            </Card>
          ),
        )}
    </Column>
  );
}
