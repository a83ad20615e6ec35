import type { ReactElement } from "react";

import { ToolName } from "@/components/home/ToolName";
import { Card } from "@/components/ui/Card";
import { Grid } from "@/components/ui/Grid";
import { Section } from "@/components/ui/Section";
import { PRO_TOOL_IDS } from "@/domain/entitlement/toolAccess";
import { useLayout } from "@/hooks/useLayout";

export function ProToolList(): ReactElement {
  const { isLargeText, isTablet } = useLayout();
  return (
    <Section title="All ten Pro tools">
      <Card>
        <Grid columnCount={isLargeText ? 1 : 2}>
          {PRO_TOOL_IDS.map((toolId) => (
            <ToolName key={toolId} toolId={toolId} hasQuestion={isTablet} />
          ))}
        </Grid>
      </Card>
    </Section>
  );
}
