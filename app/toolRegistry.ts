import { AqlForm } from "@/components/tools/aql/AqlForm";
import { CapabilityForm } from "@/components/tools/capability/CapabilityForm";
import { createTool, type Tool } from "@/components/tools/createTool";
import { ImrForm } from "@/components/tools/imr/ImrForm";
import { OeeForm } from "@/components/tools/oee/OeeForm";
import { SigmaLevelForm } from "@/components/tools/sigmaLevel/SigmaLevelForm";
import { aqlDefinition } from "@/domain/tools/aql/aqlDefinition";
import { capabilityDefinition } from "@/domain/tools/capability/capabilityDefinition";
import { imrDefinition } from "@/domain/tools/imr/imrDefinition";
import { oeeDefinition } from "@/domain/tools/oee/oeeDefinition";
import { sigmaLevelDefinition } from "@/domain/tools/sigmaLevel/sigmaLevelDefinition";
import type { ToolId } from "@/domain/tools/toolId";

export const TOOL_REGISTRY: Record<ToolId, Tool> = {
  capability: createTool(capabilityDefinition, CapabilityForm),
  imr: createTool(imrDefinition, ImrForm),
  aql: createTool(aqlDefinition, AqlForm),
  oee: createTool(oeeDefinition, OeeForm),
  sigmaLevel: createTool(sigmaLevelDefinition, SigmaLevelForm),
};
