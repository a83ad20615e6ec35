import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { RADIUS, SPACING } from "@/config/theme/metrics";
import { createThemedStyles } from "@/hooks/useColors";

interface RemovedLinesNoticeProps {
  rows: string[][];
  onUndo?: () => void;
}

export function RemovedLinesNotice({
  rows,
  onUndo,
}: RemovedLinesNoticeProps): ReactElement {
  const styles = useStyles();
  const lines = rows.map(
    (cells) => `“${cells.filter((cell) => cell !== "").join(", ")}”`,
  );
  return (
    <Row aria-live="polite" style={styles.notice}>
      <AppText
        variant="caption"
        color="textBody"
        numberOfLines={6}
        style={styles.text}
      >{`Left out: ${lines.join(", ")}`}</AppText>
      {onUndo && (
        <Button
          variant="link"
          label="Undo"
          accessibilityLabel="Undo leaving out lines"
          onPress={onUndo}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.tint,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
}));
