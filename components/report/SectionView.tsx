import type { ReactElement } from "react";

import { ChartView } from "@/components/charts/ChartView";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Notice } from "@/components/ui/Notice";
import type { ReportSection } from "@/domain/report/report";

import { CheckList } from "./CheckList";
import { MetricTiles } from "./MetricTiles";
import { RankingView } from "./RankingView";
import { TableView } from "./TableView";

interface SectionProps {
  section: ReportSection;
}

/** A section without its card and title. */
export function SectionContent({ section }: SectionProps): ReactElement {
  switch (section.kind) {
    case "metrics":
      return <MetricTiles metrics={section.metrics} />;
    case "chart":
      return (
        <ChartView
          chart={section.chart}
          summary={`${section.title}. ${section.summary}`}
        />
      );
    case "checks":
      return <CheckList checks={section.checks} />;
    case "table":
      return <TableView section={section} />;
    case "ranking":
      return <RankingView section={section} />;
    case "note":
      return (
        <Column gap="sm">
          {section.paragraphs.map((paragraph, index) => (
            <AppText key={index}>{paragraph}</AppText>
          ))}
        </Column>
      );
  }
}

export function SectionView({ section }: SectionProps): ReactElement {
  if (section.kind === "metrics" || section.kind === "ranking")
    return <SectionContent section={section} />;
  if (section.kind === "note" && section.tone) {
    return (
      <Notice
        tone={section.tone}
        title={section.title}
        message={section.paragraphs.join("\n")}
      />
    );
  }
  return (
    <Card
      title={section.title}
      subtitle={section.kind === "chart" ? section.subtitle : undefined}
    >
      <SectionContent section={section} />
    </Card>
  );
}
