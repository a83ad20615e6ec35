import type { ReactElement } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { AppText } from "@/components/ui/AppText";
import { DividedList } from "@/components/ui/DividedList";
import { flexStyles, Row } from "@/components/ui/Flex";
import { DATA_CHARACTER_WIDTH } from "@/config/theme/typography";
import type { TableSection } from "@/domain/report/report";

/** A longer row label wraps. */
const MAX_LABEL_LENGTH = 11;

function PairTable({ rows }: { rows: string[][] }): ReactElement {
  return (
    <DividedList>
      {rows.map(([label, value], index) => (
        <Row key={index} accessible gap="md" style={styles.row}>
          <AppText variant="tableLabel" style={flexStyles.fill}>
            {label}
          </AppText>
          <AppText variant="dataStrong" align="right" style={styles.pairValue}>
            {value}
          </AppText>
        </Row>
      ))}
    </DividedList>
  );
}

/** Scrolls sideways when its columns do not fit, so that a figure never wraps. */
function ColumnTable({
  headers,
  rows,
}: {
  headers: string[];
  rows: string[][];
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyles = headers.map((header, index) => {
    const length = Math.max(
      ...header.split(" ").map((word) => word.length),
      ...rows.map((row) => row[index].length),
    );
    const width =
      fontScale *
        DATA_CHARACTER_WIDTH *
        (index === 0 ? Math.min(length, MAX_LABEL_LENGTH) : length) +
      2;
    return [index === 0 ? styles.labelCell : styles.valueCell, { width }];
  });
  return (
    <ScrollView horizontal contentContainerStyle={styles.table}>
      <View style={styles.table}>
        <DividedList>
          <Row gap="xs" style={styles.row}>
            {headers.map((header, index) => (
              <AppText
                key={index}
                variant="captionStrong"
                color="textMuted"
                style={cellStyles[index]}
              >
                {header}
              </AppText>
            ))}
          </Row>
          {rows.map((row, rowIndex) => (
            <Row key={rowIndex} accessible gap="xs" style={styles.row}>
              {row.map((cell, index) => (
                <AppText
                  key={index}
                  variant={index === 0 ? "tableLabel" : "dataStrong"}
                  style={cellStyles[index]}
                >
                  {cell}
                </AppText>
              ))}
            </Row>
          ))}
        </DividedList>
      </View>
    </ScrollView>
  );
}

export function TableView({
  section: { headers, rows },
}: {
  section: TableSection;
}): ReactElement {
  return headers ? (
    <ColumnTable headers={headers} rows={rows} />
  ) : (
    <PairTable rows={rows} />
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
  row: { paddingVertical: 10 },
  pairValue: { maxWidth: "60%" },
  labelCell: { flexGrow: 3 },
  valueCell: { flexGrow: 1, textAlign: "right" },
});
