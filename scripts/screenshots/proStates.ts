import { INPUT_GENERATORS } from "@/dev/data/inputGenerators";
import { buildHistoryEntries, buildProEntries } from "@/dev/data/storedEntries";
import { FAKE_MODE_KEY } from "@/dev/fakes/createFakeEntitlementService";

import { pressButtons, pressControl } from "../preview/pageActions";
import type { ScreenState } from "./screenState";

function createProState(
  name: string,
  mode: string,
  ...buttonNames: string[]
): ScreenState {
  return {
    name: `pro-${name}`,
    entries: { [FAKE_MODE_KEY]: mode },
    navigate: (page) => pressButtons(page, "FMEA, Pro", ...buttonNames),
    isFixedHeight: true,
  };
}

export const PRO_STATES: ScreenState[] = [
  createProState("offer", "ok"),
  createProState("slow", "slow"),
  createProState("unavailable", "unreachable"),
  createProState("refused", "refused", "Start trial"),
  createProState("pending", "pending", "Start trial"),
  createProState("complete", "ok", "Start trial"),
  createProState("nothing-to-restore", "ok", "Restore"),
  {
    name: "pro-lapsed",
    entries: {
      ...buildProEntries(0),
      ...buildHistoryEntries([INPUT_GENERATORS.gageRr.runSample()], new Date()),
    },
    navigate: (page) =>
      pressControl(page, "History", "tab").then(() =>
        pressButtons(page, /^Calliper/, "Edit inputs"),
      ),
    isFixedHeight: true,
  },
];
