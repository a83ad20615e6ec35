import type { NumberFormatter } from "@/domain/formatting/numberFormatter";

import { formatHeadline } from "./headline";
import type { Report, ReportSection, TableSection } from "./report";
import { flattenRichText } from "./richText";

export interface InputDescription {
  label: string;
  /** May span several lines. A blank value is omitted from shared text. */
  value: string;
}

interface ShareContent {
  title: string;
  subtitle: string;
  report: Report;
  inputs: InputDescription[];
}

function formatTableRows({ headers, rows }: TableSection): string[] {
  return rows.map(([label, ...cells]) => {
    const values = cells.map((cell, index) =>
      headers && cells.length > 1 ? `${cell} (${headers[index + 1]})` : cell,
    );
    return `- ${label}: ${values.join("; ")}`;
  });
}

function formatSectionLines(section: ReportSection): string[] {
  switch (section.kind) {
    case "metrics":
      return section.metrics.map(
        ({ label, value, caption }) => `- ${label}: ${value} (${caption})`,
      );
    case "chart":
      return [section.summary];
    case "checks":
      return section.checks.map(({ title, detail }) => `- ${title}: ${detail}`);
    case "table":
      return formatTableRows(section);
    case "ranking":
      return section.items.flatMap(
        ({ title, scoreText, factors, details, alert }, index) => [
          `${index + 1}. ${title}: ${scoreText} (${factors.join(" × ")})`,
          ...details.concat(alert ?? []).map((line) => `   ${line}`),
        ],
      );
    case "note":
      return section.paragraphs;
  }
}

function formatInput({ label, value }: InputDescription): string {
  return `- ${label}:${value.includes("\n") ? "\n" : " "}${value}`;
}

/** Formats a result as plain text that needs no fixed-width font. Of the details, only tables are included. */
export function formatShareText(
  { title, subtitle, report, inputs }: ShareContent,
  formatter: NumberFormatter,
): string {
  const { headline, verdict, nextStep } = report;
  const sections = [
    ...report.sections,
    ...report.details.filter(({ kind }) => kind === "table"),
  ];
  const blocks = [
    [title, subtitle],
    [
      `${formatHeadline(headline, formatter)}: ${verdict.badge.label}`,
      verdict.title,
      flattenRichText(verdict.sentence),
    ],
    [`What to do next: ${nextStep.title}`, nextStep.body],
    ...sections.map((section) => [
      section.title,
      ...formatSectionLines(section),
    ]),
    ["Inputs", ...inputs.filter(({ value }) => value !== "").map(formatInput)],
    ["Calculated with Specline"],
  ];
  return blocks.map((lines) => lines.join("\n")).join("\n\n");
}
