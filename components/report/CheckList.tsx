import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { TONE_ICONS } from "@/components/ui/Badge";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import type { Check } from "@/domain/report/report";

export function CheckList({ checks }: { checks: Check[] }): ReactElement {
  return (
    <Column gap="md">
      {checks.map(({ tone, title, detail }) => (
        <Row key={title} accessible gap="md" style={flexStyles.alignStart}>
          <IconTile
            icon={TONE_ICONS[tone]}
            size={36}
            color={tone}
            background={`${tone}Surface`}
          />
          <Column isFlexible>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption">{detail}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
