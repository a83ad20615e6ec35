import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { RADIUS, SPACING } from "@/config/theme/metrics";
import type { Formula, Fraction } from "@/domain/reference/formulaPage";
import { createThemedStyles } from "@/hooks/useColors";

function describeTerm(term: string | Fraction): string {
  return typeof term === "string"
    ? term
    : `(${term.numerator}) divided by (${term.denominator})`;
}

function TermText({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="bodyStrong" align="center" style={flexStyles.shrink}>
      {children}
    </AppText>
  );
}

export function FormulaView({ name, terms, note }: Formula): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <AppText variant="label">{name}</AppText>
      <Row
        accessible
        aria-label={terms.map(describeTerm).join(" ")}
        style={styles.expression}
      >
        {terms.map((term, index) =>
          typeof term === "string" ? (
            <TermText key={index}>{term}</TermText>
          ) : (
            <Column key={index} style={flexStyles.shrink}>
              <TermText>{term.numerator}</TermText>
              <View style={styles.fractionBar} />
              <TermText>{term.denominator}</TermText>
            </Column>
          ),
        )}
      </Row>
      {note !== undefined && <AppText variant="caption">{note}</AppText>}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  expression: {
    flexWrap: "wrap",
    justifyContent: "center",
    padding: SPACING.md,
    backgroundColor: colors.tint,
    borderRadius: RADIUS.control,
  },
  fractionBar: {
    height: 1.5,
    marginVertical: 2,
    backgroundColor: colors.textStrong,
  },
}));
