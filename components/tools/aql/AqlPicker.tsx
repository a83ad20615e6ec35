import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { useState, type ReactElement } from "react";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { Chip } from "@/components/ui/Chip";
import { Grid } from "@/components/ui/Grid";
import { Sheet } from "@/components/ui/Sheet";
import { applyDecimalMark } from "@/domain/formatting/decimalMark";
import { isPercentDefective } from "@/domain/tools/aql/acceptanceCurve";
import { AQL_VALUES, type AqlValue } from "@/domain/tools/aql/aqlSchemas";
import { useServices } from "@/hooks/useAppContext";
import { useLayout } from "@/hooks/useLayout";

const COMMON_VALUES: AqlValue[] = ["0.65", "1.0", "1.5", "2.5", "4.0", "6.5"];

interface AqlPickerProps {
  value: AqlValue;
  onChange: (value: AqlValue) => void;
}

export function AqlPicker({ value, onChange }: AqlPickerProps): ReactElement {
  const { decimalMark } = useServices();
  const { isCompact } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatAql = (aql: AqlValue): string =>
    applyDecimalMark(aql, decimalMark);
  const isCommon = COMMON_VALUES.includes(value);

  /** Null stands for the segment that opens the full list. */
  function selectValue(aql: AqlValue | null): void {
    setIsSheetOpen(aql === null);
    if (aql !== null) onChange(aql);
  }

  return (
    <>
      <ChoiceField
        label={
          isPercentDefective(value)
            ? "AQL (percent defective)"
            : "AQL (defects per 100 items)"
        }
        options={[
          ...COMMON_VALUES.map((aql) => ({
            value: aql,
            label: formatAql(aql),
          })),
          { value: null, label: isCommon ? "More" : `${formatAql(value)}…` },
        ]}
        value={isCommon ? value : null}
        onChange={selectValue}
      />
      {isSheetOpen && (
        <Sheet
          icon={ClipboardCheck}
          title="Choose an AQL"
          subtitle="Above 10, it counts defects per 100 items."
          onClose={() => setIsSheetOpen(false)}
        >
          <Grid columnCount={isCompact ? 3 : 4} gap="sm">
            {AQL_VALUES.map((aql) => (
              <Chip
                key={aql}
                label={formatAql(aql)}
                isSelected={aql === value}
                onPress={() => selectValue(aql)}
              />
            ))}
          </Grid>
        </Sheet>
      )}
    </>
  );
}
