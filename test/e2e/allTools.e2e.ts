import { TOOL_CATALOG } from "@/config/toolCatalog";
import { buildSettingsEntry } from "@/dev/data/storedEntries";
import { TOOL_IDS } from "@/domain/tools/toolId";
import {
  getControl,
  pressControl,
  writeClipboard,
} from "@/scripts/preview/pageActions";

import { buildLotEntries } from "../support/historyDriver";
import { setUpPreview } from "./previewFixture";

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
const openApp = setUpPreview();

/** Button sequences that start and end on Home. */
const TOOL_ROUTES = [
  ...TOOL_IDS.map((toolId) => [
    TOOL_CATALOG[toolId].name,
    "Use sample data",
    "Calculate",
    "Formula",
    "Back",
    "Back",
    "Back",
  ]),
  ["FMEA", /^Severity/, "Close", "Back"],
  ["New study", "Paste Measurements", "Cancel", "Back"],
  ["Formula reference", "Back"],
];

const TAB_ROUTES = {
  History: [/^Options/, "Rename", "Cancel"],
  Favorites: [],
  Settings: [
    "Delete all history",
    "Cancel",
    "About",
    "Privacy",
    "Back",
    "Licences",
    "Back",
    "Back",
  ],
};

/** Runs in the page, and lists the faults of the current screen. */
function inspectPage() {
  const controls = Array.from(
    document.querySelectorAll(
      "[tabindex='0']:not([role=presentation]), button, input, textarea",
    ),
  ).filter((element) => element.offsetParent !== null);
  const labels = Array.from(document.querySelectorAll("svg text")).map(
    (element) => ({
      text: element.textContent,
      box: element.getBoundingClientRect(),
      chartBox: element.ownerSVGElement.getBoundingClientRect(),
    }),
  );
  return {
    unnamedControls: controls
      .filter(
        (element) =>
          !element.ariaLabel || (element.tagName === "DIV" && !element.role),
      )
      .map((element) => element.outerHTML),
    smallControls: controls
      .filter(
        (element) => Math.min(element.offsetWidth, element.offsetHeight) < 44,
      )
      .map((element) => element.ariaLabel),
    overlappingLabels: labels.filter(({ box }) =>
      labels.some(
        ({ box: other }) =>
          other !== box &&
          other.left < box.right &&
          box.left < other.right &&
          Math.abs(other.top - box.top) < 11,
      ),
    ),
    clippedLabels: labels.filter(
      ({ box, chartBox }) =>
        box.left < chartBox.left - 1 || box.right > chartBox.right + 1,
    ),
  };
}

describe("a tour of every screen and all 15 tools at 320 points", () => {
  const inspections = [];
  const requestUrls = [];

  beforeAll(async () => {
    const page = await openApp(
      { ...buildSettingsEntry({ onboarded: false }), ...buildLotEntries(3) },
      SMALL_PHONE,
    );
    await getControl(page, "Next").waitFor();
    await writeClipboard(page, "9.8\t10.1\n9.9\t10.2");
    page.on("request", (request) => requestUrls.push(request.url()));

    async function inspectAfterPress(name, role = "button") {
      await pressControl(page, name, role);
      await page.waitForFunction(
        "!document.querySelector('[role=img]:empty:not([aria-hidden] *)')",
      );
      inspections.push(await page.evaluate(inspectPage));
    }

    for (const name of [
      "Next",
      "Next",
      "Start",
      "FMEA, Pro",
      "Start trial",
      "Calculate",
      "Back",
      ...TOOL_ROUTES.flat(),
    ])
      await inspectAfterPress(name);
    for (const [tabName, buttonNames] of Object.entries(TAB_ROUTES)) {
      await inspectAfterPress(tabName, "tab");
      for (const name of buttonNames) await inspectAfterPress(name);
    }
  });

  test("sends no request after the app has loaded", () => {
    expect(requestUrls).toEqual([]);
  });

  test.each([
    ["control without a role or label", "unnamedControls"],
    ["control smaller than 44 points", "smallControls"],
    ["chart label that overlaps another", "overlappingLabels"],
    ["chart label outside its chart", "clippedLabels"],
  ])("finds no %s", (_name, key) => {
    expect(inspections.flatMap((inspection) => inspection[key])).toEqual([]);
  });
});
