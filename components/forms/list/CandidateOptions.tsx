import type { ReactElement } from "react";

import { OptionCard } from "@/components/ui/OptionCard";
import { Column } from "@/components/ui/Flex";
import { applyDecimalMark } from "@/domain/formatting/decimalMark";
import { formatQuantity } from "@/domain/formatting/phrases";
import { useServices } from "@/hooks/useAppContext";

const PREVIEW_TOKEN_COUNT = 4;

interface CandidateOptionsProps {
  /** The canonical tokens of each interpretation. */
  candidates: string[][];
  onSelect: (index: number) => void;
}

/** Offers each interpretation of ambiguous text by its first values and its count. */
export function CandidateOptions({
  candidates,
  onSelect,
}: CandidateOptionsProps): ReactElement {
  const { decimalMark } = useServices();
  return (
    <Column gap="sm">
      {candidates.map((tokens, index) => {
        const preview = tokens
          .slice(0, PREVIEW_TOKEN_COUNT)
          .map((token) => applyDecimalMark(token, decimalMark));
        return (
          <OptionCard
            key={index}
            title={
              preview.join("  |  ") +
              (tokens.length > preview.length ? " …" : "")
            }
            detail={formatQuantity(tokens.length, "value")}
            onPress={() => onSelect(index)}
          />
        );
      })}
    </Column>
  );
}
