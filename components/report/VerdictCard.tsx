import type { ReactElement } from "react";

import { ChartView } from "@/components/charts/ChartView";
import { AppText } from "@/components/ui/AppText";
import { Badge, TONE_ICONS } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { formatFigure, type Headline } from "@/domain/report/headline";
import type { Verdict } from "@/domain/report/report";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

import { RichTextView } from "./RichTextView";

/** The most characters that fit at display size on a 320-point screen. */
const MAX_DISPLAY_LENGTH = 9;

interface VerdictCardProps {
  headline: Headline;
  verdict: Verdict;
}

function DecisionHeading({
  verdict: { badge },
}: VerdictCardProps): ReactElement {
  return (
    <Row gap="md">
      <Icon icon={TONE_ICONS[badge.tone]} color={badge.tone} size={46} />
      <AppText variant="display" color={badge.tone} maxFontSizeMultiplier={1}>
        {badge.label}
      </AppText>
    </Row>
  );
}

function FigureHeading({ headline, verdict }: VerdictCardProps): ReactElement {
  const figureText = formatFigure(headline.figure, useNumberFormatter());
  return (
    <Column>
      <Row style={[flexStyles.spaceBetween, flexStyles.wrap]}>
        <AppText variant="control" color="neutral">
          {headline.label}
        </AppText>
        <Badge {...verdict.badge} />
      </Row>
      <AppText
        variant={
          figureText.length > MAX_DISPLAY_LENGTH ? "displaySmall" : "display"
        }
        color={
          verdict.appearance === "provisional" ? "textMuted" : "textStrong"
        }
        maxFontSizeMultiplier={1}
      >
        {figureText}
      </AppText>
    </Column>
  );
}

export function VerdictCard(props: VerdictCardProps): ReactElement {
  const { appearance, badge, title, sentence, scale } = props.verdict;
  const isDecision = appearance === "decision";
  return (
    <Card tone={isDecision ? badge.tone : undefined}>
      {isDecision ? (
        <DecisionHeading {...props} />
      ) : (
        <FigureHeading {...props} />
      )}
      <Column gap="xs">
        <AppText variant="verdict" role="heading">
          {title}
        </AppText>
        <RichTextView richText={sentence} />
      </Column>
      {scale && (
        <Column gap="xs">
          <ChartView chart={scale.chart} summary={scale.caption} />
          <AppText variant="caption">{scale.caption}</AppText>
        </Column>
      )}
    </Card>
  );
}
