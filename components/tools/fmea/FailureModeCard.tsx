import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";

import { Field } from "@/components/forms/Field";
import { FieldError } from "@/components/forms/FieldError";
import { Input } from "@/components/forms/Input";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { flexStyles, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { assessRisk } from "@/domain/tools/fmea/calculateFmea";
import { isFullyRated } from "@/domain/tools/fmea/fmeaDraft";
import type { FmeaDraftRow } from "@/domain/tools/fmea/fmeaSchemas";
import { RATING_NAMES } from "@/domain/tools/fmea/ratingScales";

import { RatingPicker } from "./RatingPicker";

interface FailureModeCardProps {
  rowNumber: number;
  row: FmeaDraftRow;
  error: string | undefined;
  autoFocus: boolean;
  onChange: (row: FmeaDraftRow) => void;
  onRemove: () => void;
}

export function FailureModeCard({
  rowNumber,
  row,
  error,
  autoFocus,
  onChange,
  onRemove,
}: FailureModeCardProps): ReactElement {
  const title = `Failure mode ${rowNumber}`;
  const risk = isFullyRated(row) ? assessRisk(row) : null;
  return (
    <Card
      title={title}
      action={
        <IconButton
          icon={Trash}
          label={`Delete failure mode ${rowNumber}`}
          onPress={onRemove}
        />
      }
    >
      <Input
        kind="sentence"
        label={title}
        placeholder="What can go wrong?"
        autoFocus={autoFocus}
        value={row.mode}
        onChangeText={(mode) => onChange({ ...row, mode })}
      />
      <Field
        kind="sentence"
        label="Effect"
        placeholder="What happens then?"
        value={row.effect}
        onChangeText={(effect) => onChange({ ...row, effect })}
      />
      <Field
        kind="sentence"
        label="Cause"
        placeholder="Why does it happen?"
        value={row.cause}
        onChangeText={(cause) => onChange({ ...row, cause })}
      />
      <Row gap="xs" style={flexStyles.wrap}>
        {RATING_NAMES.map((name) => (
          <RatingPicker
            key={name}
            name={name}
            rowNumber={rowNumber}
            rating={row[name]}
            onChange={(rating) => onChange({ ...row, [name]: rating })}
          />
        ))}
      </Row>
      {risk && (
        <Row aria-live="polite" style={flexStyles.spaceBetween}>
          <AppText variant="title">{`RPN ${risk.rpn}`}</AppText>
          {risk.isPriority && <Badge label="Priority" tone="warning" />}
        </Row>
      )}
      <FieldError message={error} />
    </Card>
  );
}
