import { useRef, useState, type ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import {
  FreeToolsIllustration,
  PrivacyIllustration,
  ResultIllustration,
} from "@/components/onboarding/illustrations";
import {
  OnboardingPane,
  type PaneContent,
} from "@/components/onboarding/OnboardingPane";
import { Button } from "@/components/ui/Button";
import { flexStyles, Row } from "@/components/ui/Flex";
import { Footer, Screen } from "@/components/ui/Screen";
import { RADIUS, SPACING } from "@/config/theme/metrics";
import { useAppStore } from "@/hooks/useAppContext";
import { createThemedStyles } from "@/hooks/useColors";

const PANES: PaneContent[] = [
  {
    title: "From measurements to a clear answer",
    body: "Fifteen quality tools that tell you what the numbers mean and what to do next.",
    Illustration: ResultIllustration,
  },
  {
    title: "Works offline, and keeps your data private",
    body: "Every result is calculated and saved on this device. Nothing leaves it unless you share it.",
    Illustration: PrivacyIllustration,
  },
  {
    title: "Five everyday tools are free to use",
    body: "Each has sample data and a worked example, so you can try it before you measure anything.",
    Illustration: FreeToolsIllustration,
  },
];

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const changeSettings = useAppStore(
    "settings",
    (state) => state.changeSettings,
  );
  const pager = useRef<ScrollView>(null);
  const [paneIndex, setPaneIndex] = useState(0);

  function showNextPane(): void {
    pager.current?.scrollTo({ x: (paneIndex + 1) * width, animated: false });
    setPaneIndex(paneIndex + 1);
  }

  const action =
    paneIndex < PANES.length - 1
      ? { label: "Next", onPress: showNextPane }
      : { label: "Start", onPress: () => changeSettings({ onboarded: true }) };

  return (
    <Screen>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPaneIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        onContentSizeChange={() =>
          pager.current?.scrollTo({ x: paneIndex * width, animated: false })
        }
      >
        {PANES.map((pane, index) => (
          <OnboardingPane
            key={pane.title}
            {...pane}
            isCurrent={index === paneIndex}
          />
        ))}
      </ScrollView>
      <Footer>
        <Row style={flexStyles.spaceBetween}>
          <Row
            accessible
            aria-label={`Page ${paneIndex + 1} of ${PANES.length}`}
            gap="xs"
            style={styles.dots}
          >
            {PANES.map(({ title }, index) => (
              <View
                key={title}
                style={[styles.dot, index === paneIndex && styles.currentDot]}
              />
            ))}
          </Row>
          <Button {...action} style={styles.button} />
        </Row>
      </Footer>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { paddingLeft: SPACING.sm },
  dot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inputBorder,
  },
  currentDot: { width: SPACING.xl, backgroundColor: colors.button },
  button: { minWidth: 140 },
}));
