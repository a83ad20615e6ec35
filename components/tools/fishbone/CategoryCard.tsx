import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList, {
  type RenderItemParams,
} from "react-native-draggable-flatlist";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { MIN_TOUCH_SIZE, SPACING } from "@/config/theme/metrics";
import { insertAt, moveItem, removeAt, replaceAt } from "@/domain/arrays";
import type { FieldErrors } from "@/domain/parsing/draftReader";
import { CATEGORY_HINTS } from "@/domain/tools/fishbone/fishboneFormulas";
import {
  MAX_CAUSES_PER_CATEGORY,
  type Category,
  type Cause,
} from "@/domain/tools/fishbone/fishboneSchemas";
import { useServices } from "@/hooks/useAppContext";
import { useUndoToast } from "@/hooks/useUndoToast";
import { playHaptic } from "@/utils/haptics";

import { CauseRow } from "./CauseRow";

/** The drag gesture starts only on the handles, and before the form's scroll view does. */
const HANDLE_AREA = { left: 0, width: MIN_TOUCH_SIZE };
const ACTIVATION_DISTANCE = 4;

interface CategoryCardProps {
  category: Category;
  causes: Cause[];
  errors: FieldErrors;
  onUpdate: (update: (causes: Cause[]) => Cause[]) => void;
}

export function CategoryCard({
  category,
  causes,
  errors,
  onUpdate,
}: CategoryCardProps): ReactElement {
  const { createUuid } = useServices();
  const offerUndo = useUndoToast();
  const [addedId, setAddedId] = useState<string | null>(null);
  const isFull = causes.length >= MAX_CAUSES_PER_CATEGORY;

  function addCause(): void {
    const cause = { id: createUuid(), category, text: "" };
    setAddedId(cause.id);
    onUpdate((latest) => [...latest, cause]);
  }

  function removeCause(cause: Cause, index: number): void {
    onUpdate((latest) => removeAt(latest, index));
    if (cause.text.trim() !== "")
      offerUndo("Cause deleted", () =>
        onUpdate((latest) => insertAt(latest, index, cause)),
      );
  }

  function moveCause(fromIndex: number, toIndex: number): void {
    if (toIndex === fromIndex || toIndex < 0 || toIndex >= causes.length)
      return;
    onUpdate((latest) => moveItem(latest, fromIndex, toIndex));
    playHaptic();
  }

  function renderCause({
    item,
    drag,
    isActive,
  }: RenderItemParams<Cause>): ReactElement {
    const index = causes.findIndex(({ id }) => id === item.id);
    const canAddAfter =
      index === causes.length - 1 && item.text.trim() !== "" && !isFull;
    return (
      <CauseRow
        name={`${category} cause ${index + 1}`}
        text={item.text}
        error={errors[item.id]}
        autoFocus={item.id === addedId && item.text === ""}
        isDragging={isActive}
        onChangeText={(text) =>
          onUpdate((latest) => replaceAt(latest, index, { ...item, text }))
        }
        onNext={canAddAfter ? addCause : undefined}
        onStartDrag={drag}
        onMove={(offset) => moveCause(index, index + offset)}
        onRemove={() => removeCause(item, index)}
      />
    );
  }

  return (
    <Card
      title={category}
      subtitle={
        isFull
          ? `${MAX_CAUSES_PER_CATEGORY} causes is the limit for one category.`
          : CATEGORY_HINTS[category]
      }
      action={
        <Button
          variant="link"
          icon={Plus}
          label="Add"
          accessibilityLabel={`Add a cause to ${category}`}
          isDisabled={isFull}
          onPress={addCause}
        />
      }
    >
      {causes.length > 0 && (
        <DraggableFlatList
          data={causes}
          keyExtractor={({ id }) => id}
          renderItem={renderCause}
          onDragEnd={({ from, to }) => moveCause(from, to)}
          scrollEnabled={false}
          initialNumToRender={MAX_CAUSES_PER_CATEGORY}
          keyboardShouldPersistTaps="handled"
          activationDistance={ACTIVATION_DISTANCE}
          dragHitSlop={HANDLE_AREA}
          containerStyle={styles.list}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACING.md } });
