import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { flexStyles, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { createMeasurementFormatter } from "@/domain/formatting/measurementFormatter";
import { formatQuantity } from "@/domain/formatting/phrases";
import { findExtent } from "@/domain/statistics/descriptive";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

/** Shows the count and range of the values read so far. */
export function ListStatus({ values }: { values: number[] }): ReactElement {
  const formatter = useNumberFormatter();
  if (values.length === 0)
    return <AppText variant="caption">No values yet</AppText>;
  const { formatExact } = createMeasurementFormatter(formatter, values, "");
  const { minimum, maximum } = findExtent(values);
  return (
    <Row gap="xs">
      <Icon icon={CircleCheck} color="success" size={17} />
      <AppText variant="caption" style={flexStyles.fill}>
        <AppText variant="captionStrong">
          {formatQuantity(values.length, "value")}
        </AppText>
        {` · ${formatExact(minimum)} to ${formatExact(maximum)}`}
      </AppText>
    </Row>
  );
}
