import type {
  ChecksSection,
  NoteSection,
  TableSection,
} from "@/domain/report/report";

export interface Fraction {
  numerator: string;
  denominator: string;
}

export interface Formula {
  name: string;
  /** Laid out left to right; a line may wrap between terms. */
  terms: (string | Fraction)[];
  note?: string;
}

interface FormulasSection {
  kind: "formulas";
  title: string;
  formulas: Formula[];
}

export interface SymbolsSection {
  kind: "symbols";
  title: string;
  symbols: { symbol: string; meaning: string }[];
}

/** A worked example: the situation, then numbered steps. */
export interface ExampleSection {
  kind: "example";
  title: string;
  introduction: string;
  steps: string[];
}

export type ReferenceSection =
  | FormulasSection
  | SymbolsSection
  | ExampleSection
  | ChecksSection
  | TableSection
  | NoteSection;

export interface FormulaPage {
  introduction: string;
  sections: ReferenceSection[];
}
