import type { ReactElement } from "react";

import type { Tone } from "@/domain/report/report";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";
import { TONE_ICONS } from "./Badge";
import { Button } from "./Button";
import { Card } from "./Card";
import { Column, flexStyles, Row } from "./Flex";
import { Icon } from "./Icon";

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  /** Set for a notice that reports the outcome of an action. */
  isAnnounced?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  tone,
  title,
  message,
  isAnnounced,
  action,
}: NoticeProps): ReactElement {
  useAnnouncement(isAnnounced ? title : undefined);
  return (
    <Card tone={tone}>
      <Row gap="md" accessible style={flexStyles.alignStart}>
        <Icon icon={TONE_ICONS[tone]} color={tone} size={22} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          {message !== undefined && <AppText>{message}</AppText>}
        </Column>
      </Row>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}
