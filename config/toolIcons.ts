import type { LucideIcon } from "lucide-react-native";
import Target from "lucide-react-native/icons/target";

import type { ToolId } from "@/domain/tools/toolId";

export const TOOL_ICONS: Record<ToolId, LucideIcon> = {
  capability: Target,
};
