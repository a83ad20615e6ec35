import type { ReactElement } from "react";

import type { ToolFormProps } from "@/components/forms/toolForm";
import type { CapabilityDraft } from "@/domain/tools/capability/capabilitySchemas";

import { CapabilityForm } from "../capability/CapabilityForm";

export function PerformanceForm(
  props: ToolFormProps<CapabilityDraft>,
): ReactElement {
  return <CapabilityForm {...props} primaryIndexName="ppk" />;
}
