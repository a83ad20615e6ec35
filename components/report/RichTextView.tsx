import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import type { RichText } from "@/domain/report/richText";

export function RichTextView({
  richText,
}: {
  richText: RichText;
}): ReactElement {
  return (
    <AppText>
      {richText.map((segment, index) =>
        typeof segment === "string" ? (
          segment
        ) : (
          <AppText key={index} variant="bodyStrong">
            {segment.emphasized}
          </AppText>
        ),
      )}
    </AppText>
  );
}
