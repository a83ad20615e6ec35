import type { LucideIcon } from "lucide-react-native";
import Activity from "lucide-react-native/icons/activity";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Gauge from "lucide-react-native/icons/gauge";
import Sigma from "lucide-react-native/icons/sigma";
import Target from "lucide-react-native/icons/target";

import type { ToolId } from "@/domain/tools/toolId";

export const TOOL_ICONS: Record<ToolId, LucideIcon> = {
  capability: Target,
  imr: Activity,
  aql: ClipboardCheck,
  oee: Gauge,
  sigmaLevel: Sigma,
};
