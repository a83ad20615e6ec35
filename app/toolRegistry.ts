import { AqlForm } from "@/components/tools/aql/AqlForm";
import { CapabilityForm } from "@/components/tools/capability/CapabilityForm";
import { createTool, type Tool } from "@/components/tools/createTool";
import { FishboneForm } from "@/components/tools/fishbone/FishboneForm";
import { FmeaForm } from "@/components/tools/fmea/FmeaForm";
import { GageRrForm } from "@/components/tools/gageRr/GageRrForm";
import { HistogramForm } from "@/components/tools/histogram/HistogramForm";
import { HypothesisTestForm } from "@/components/tools/hypothesisTest/HypothesisTestForm";
import { ImrForm } from "@/components/tools/imr/ImrForm";
import { OeeForm } from "@/components/tools/oee/OeeForm";
import { ParetoForm } from "@/components/tools/pareto/ParetoForm";
import { PerformanceForm } from "@/components/tools/performance/PerformanceForm";
import { PowerForm } from "@/components/tools/power/PowerForm";
import { SampleSizeForm } from "@/components/tools/sampleSize/SampleSizeForm";
import { SigmaLevelForm } from "@/components/tools/sigmaLevel/SigmaLevelForm";
import { XbarRForm } from "@/components/tools/xbarR/XbarRForm";
import { aqlDefinition } from "@/domain/tools/aql/aqlDefinition";
import { capabilityDefinition } from "@/domain/tools/capability/capabilityDefinition";
import { fishboneDefinition } from "@/domain/tools/fishbone/fishboneDefinition";
import { fmeaDefinition } from "@/domain/tools/fmea/fmeaDefinition";
import { gageRrDefinition } from "@/domain/tools/gageRr/gageRrDefinition";
import { histogramDefinition } from "@/domain/tools/histogram/histogramDefinition";
import { hypothesisTestDefinition } from "@/domain/tools/hypothesisTest/hypothesisTestDefinition";
import { imrDefinition } from "@/domain/tools/imr/imrDefinition";
import { oeeDefinition } from "@/domain/tools/oee/oeeDefinition";
import { paretoDefinition } from "@/domain/tools/pareto/paretoDefinition";
import { performanceDefinition } from "@/domain/tools/performance/performanceDefinition";
import { powerDefinition } from "@/domain/tools/power/powerDefinition";
import { sampleSizeDefinition } from "@/domain/tools/sampleSize/sampleSizeDefinition";
import { sigmaLevelDefinition } from "@/domain/tools/sigmaLevel/sigmaLevelDefinition";
import type { ToolId } from "@/domain/tools/toolId";
import { xbarRDefinition } from "@/domain/tools/xbarR/xbarRDefinition";

export const TOOL_REGISTRY: Record<ToolId, Tool> = {
  capability: createTool(capabilityDefinition, CapabilityForm),
  imr: createTool(imrDefinition, ImrForm),
  aql: createTool(aqlDefinition, AqlForm),
  oee: createTool(oeeDefinition, OeeForm),
  sigmaLevel: createTool(sigmaLevelDefinition, SigmaLevelForm),
  performance: createTool(performanceDefinition, PerformanceForm),
  xbarR: createTool(xbarRDefinition, XbarRForm),
  gageRr: createTool(gageRrDefinition, GageRrForm),
  sampleSize: createTool(sampleSizeDefinition, SampleSizeForm),
  pareto: createTool(paretoDefinition, ParetoForm),
  histogram: createTool(histogramDefinition, HistogramForm),
  power: createTool(powerDefinition, PowerForm),
  fmea: createTool(fmeaDefinition, FmeaForm),
  fishbone: createTool(fishboneDefinition, FishboneForm),
  hypothesisTest: createTool(hypothesisTestDefinition, HypothesisTestForm),
};
