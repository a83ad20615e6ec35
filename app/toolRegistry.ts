import { CapabilityForm } from "@/components/tools/capability/CapabilityForm";
import { createTool, type Tool } from "@/components/tools/createTool";
import { capabilityDefinition } from "@/domain/tools/capability/capabilityDefinition";
import type { ToolId } from "@/domain/tools/toolId";

export const TOOL_REGISTRY: Record<ToolId, Tool> = {
  capability: createTool(capabilityDefinition, CapabilityForm),
};
