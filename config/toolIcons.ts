import type { LucideIcon } from "lucide-react-native";
import Activity from "lucide-react-native/icons/activity";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ChartColumnDecreasing from "lucide-react-native/icons/chart-column-decreasing";
import ChartLine from "lucide-react-native/icons/chart-line";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Crosshair from "lucide-react-native/icons/crosshair";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Gauge from "lucide-react-native/icons/gauge";
import GitFork from "lucide-react-native/icons/git-fork";
import Hash from "lucide-react-native/icons/hash";
import Ruler from "lucide-react-native/icons/ruler";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Sigma from "lucide-react-native/icons/sigma";
import Target from "lucide-react-native/icons/target";
import Zap from "lucide-react-native/icons/zap";

import type { ToolId } from "@/domain/tools/toolId";

export const TOOL_ICONS: Record<ToolId, LucideIcon> = {
  capability: Target,
  imr: Activity,
  aql: ClipboardCheck,
  oee: Gauge,
  sigmaLevel: Sigma,
  performance: Crosshair,
  xbarR: ChartLine,
  gageRr: Ruler,
  sampleSize: Hash,
  pareto: ChartColumnDecreasing,
  histogram: ChartColumn,
  power: Zap,
  fmea: ShieldAlert,
  fishbone: GitFork,
  hypothesisTest: FlaskConical,
};
