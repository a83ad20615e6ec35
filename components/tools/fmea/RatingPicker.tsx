import ChevronDown from "lucide-react-native/icons/chevron-down";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { flexStyles, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { OptionCard } from "@/components/ui/OptionCard";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/config/theme/metrics";
import { capitalize } from "@/domain/formatting/phrases";
import {
  RATING_SCALES,
  type RatingName,
} from "@/domain/tools/fmea/ratingScales";
import { createThemedStyles } from "@/hooks/useColors";

interface RatingPickerProps {
  name: RatingName;
  rowNumber: number;
  rating: number | null;
  onChange: (rating: number) => void;
}

export function RatingPicker({
  name,
  rowNumber,
  rating,
  onChange,
}: RatingPickerProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { question, levels } = RATING_SCALES[name];
  const label = capitalize(name);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectRating(selectedRating: number): void {
    onChange(selectedRating);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        label={`${label} of failure mode ${rowNumber}: ${rating ?? "not rated"}`}
        onPress={openSheet}
        style={styles.button}
      >
        <AppText variant="label">{label}</AppText>
        <Row style={flexStyles.spaceBetween}>
          <AppText
            variant="title"
            color={rating === null ? "link" : "textStrong"}
          >
            {rating ?? "Rate"}
          </AppText>
          <Icon icon={ChevronDown} color="textMuted" size={16} />
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet
          icon={ShieldAlert}
          title={label}
          subtitle={question}
          onClose={() => setIsOpen(false)}
        >
          {levels.map(([levelName, description], index) => (
            <OptionCard
              key={levelName}
              title={`${index + 1} · ${levelName}`}
              detail={description}
              isSelected={rating === index + 1}
              onPress={() => selectRating(index + 1)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
  },
}));
