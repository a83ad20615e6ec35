import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Disclosure } from "@/components/ui/Disclosure";
import { ListCard } from "@/components/ui/DividedList";
import { TwoColumns } from "@/components/ui/TwoColumns";
import type { Report, ReportSection } from "@/domain/report/report";
import { useLayout } from "@/hooks/useLayout";

import { NextStepCard } from "./NextStepCard";
import { SectionContent, SectionView } from "./SectionView";
import { VerdictCard } from "./VerdictCard";

const WIDE_TABLET_COLUMN_RATIO = 1.6;

interface Arrangement {
  firstColumn: ReportSection[];
  secondColumn: ReportSection[];
  fullWidth: ReportSection[];
}

/** Tablets show words beside figures and pictures; phones keep the report's order. */
function arrangeSections(
  sections: ReportSection[],
  isTablet: boolean,
): Arrangement {
  if (!isTablet)
    return { firstColumn: [], secondColumn: sections, fullWidth: [] };
  const fullWidth = sections.filter(
    (section) => section.kind === "chart" && section.isFullWidth,
  );
  const selectSections = (...kinds: ReportSection["kind"][]): ReportSection[] =>
    sections.filter(
      (section) => kinds.includes(section.kind) && !fullWidth.includes(section),
    );
  return {
    fullWidth,
    firstColumn: selectSections("note", "checks"),
    secondColumn: [
      ...selectSections("metrics"),
      ...selectSections("chart", "table", "ranking"),
    ],
  };
}

function renderSection(section: ReportSection): ReactElement {
  return <SectionView key={section.title} section={section} />;
}

function Details({ sections }: { sections: ReportSection[] }): ReactElement {
  return (
    <ListCard>
      {sections.map((section) => (
        <Disclosure key={section.title} title={section.title}>
          {section.kind === "chart" && (
            <AppText variant="caption">{section.subtitle}</AppText>
          )}
          <SectionContent section={section} />
        </Disclosure>
      ))}
    </ListCard>
  );
}

export function ReportView({ report }: { report: Report }): ReactElement {
  const { isTablet, isWideTablet } = useLayout();
  const { firstColumn, secondColumn, fullWidth } = arrangeSections(
    report.sections,
    isTablet,
  );
  const hasSecondColumn = secondColumn.length > 0;
  const nextStep = <NextStepCard {...report.nextStep} />;
  const details = report.details.length > 0 && (
    <Details sections={report.details} />
  );
  return (
    <>
      <TwoColumns
        ratio={isWideTablet && hasSecondColumn ? WIDE_TABLET_COLUMN_RATIO : 1}
      >
        <>
          <VerdictCard headline={report.headline} verdict={report.verdict} />
          {hasSecondColumn && nextStep}
          {firstColumn.map(renderSection)}
          {isTablet && details}
        </>
        <>
          {hasSecondColumn ? secondColumn.map(renderSection) : nextStep}
          {!isTablet && details}
        </>
      </TwoColumns>
      {fullWidth.map(renderSection)}
    </>
  );
}
