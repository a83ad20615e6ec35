import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/config/theme/metrics";
import { createThemedStyles } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const TRACK_PADDING = 2;

interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(Infinity);
  // Segments that do not fit on one line split evenly over two.
  const isWrapping = options.length * MIN_TOUCH_SIZE > width;
  const flexBasis = isWrapping
    ? Math.floor(width / Math.ceil(options.length / 2))
    : "auto";
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={styles.track}
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width - 2 * TRACK_PADDING)
      }
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { flexBasis },
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="control"
              color={isSelected ? "link" : "neutral"}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutralSurface,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  selected: {
    backgroundColor: colors.selectedSegment,
    borderColor: colors.border,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
