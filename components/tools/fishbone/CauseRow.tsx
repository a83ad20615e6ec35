import GripVertical from "lucide-react-native/icons/grip-vertical";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/forms/FieldError";
import { Input } from "@/components/forms/Input";
import { Column, flexStyles } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADIUS } from "@/config/theme/metrics";
import { createThemedStyles } from "@/hooks/useColors";

const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

interface CauseRowProps {
  name: string;
  text: string;
  error: string | undefined;
  autoFocus: boolean;
  isDragging: boolean;
  onChangeText: (text: string) => void;
  onNext?: () => void;
  onStartDrag: () => void;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function CauseRow({
  name,
  text,
  error,
  isDragging,
  onStartDrag,
  onMove,
  onRemove,
  ...inputProps
}: CauseRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[flexStyles.row, styles.row, isDragging && styles.dragging]}>
      <Touchable
        label={`Reorder ${name}`}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === "moveUp" ? -1 : 1)
        }
        onPressIn={onStartDrag}
        style={[flexStyles.center, styles.handle]}
      >
        <Icon icon={GripVertical} color="textMuted" />
      </Touchable>
      <Column isFlexible gap="xs">
        <Input
          kind="sentence"
          label={name}
          placeholder="A possible cause"
          value={text}
          isInvalid={error !== undefined}
          {...inputProps}
        />
        <FieldError message={error} />
      </Column>
      <IconButton icon={X} label={`Delete ${name}`} onPress={onRemove} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingVertical: 3,
    backgroundColor: colors.card,
    borderRadius: RADIUS.control,
  },
  dragging: { backgroundColor: colors.tint },
  handle: { width: MIN_TOUCH_SIZE },
}));
