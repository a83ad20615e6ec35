import { TOOL_CATALOG } from "@/config/toolCatalog";
import { buildProEntries } from "@/dev/data/storedEntries";
import { TOOL_IDS } from "@/domain/tools/toolId";
import {
  getControl,
  pressButtons,
  pressControl,
} from "@/scripts/preview/pageActions";

import { buildLotEntries } from "../support/historyDriver";
import { setUpPreview } from "./previewFixture";

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
const openApp = setUpPreview();

/** Opens each tab, and each tool's form, result and formula page. Returns what `inspectPage` finds on them. */
async function visitAllScreens(page, inspectPage = () => []) {
  const findings = [];
  async function inspectScreen() {
    await page.waitForFunction(
      "!document.querySelector('[role=img]:empty:not([aria-hidden] *)')",
    );
    findings.push(...(await page.evaluate(inspectPage)));
  }
  for (const tabName of ["History", "Favorites", "Settings", "Home"]) {
    await pressControl(page, tabName, "tab");
    await inspectScreen();
  }
  for (const toolId of TOOL_IDS) {
    for (const buttonName of [
      TOOL_CATALOG[toolId].name,
      "Use sample data",
      "Calculate",
      "Formula",
    ]) {
      await pressButtons(page, buttonName);
      await inspectScreen();
    }
    await pressButtons(page, "Back", "Back", "Back");
  }
  return findings;
}

test("using all 15 tools sends no request after the app has loaded", async () => {
  const page = await openApp(buildProEntries());
  await getControl(page, "New study").waitFor();
  const urls = [];
  page.on("request", (request) => urls.push(request.url()));

  await visitAllScreens(page);

  expect(urls).toEqual([]);
});

test("every control has a role, a label and a 44-point target", async () => {
  const page = await openApp(
    { ...buildProEntries(), ...buildLotEntries(3) },
    SMALL_PHONE,
  );

  const findings = await visitAllScreens(page, () =>
    Array.from(
      document.querySelectorAll("[tabindex='0'], button, input, textarea"),
    )
      .filter((element) => element.offsetParent !== null)
      .filter(
        (element) =>
          !element.ariaLabel ||
          (element.tagName === "DIV" && !element.role) ||
          Math.min(element.offsetWidth, element.offsetHeight) < 44,
      )
      .map((element) => element.ariaLabel ?? element.outerHTML),
  );

  expect(findings).toEqual([]);
});

test("no chart label overlaps another or leaves its chart at 320 points", async () => {
  const page = await openApp(buildProEntries(), SMALL_PHONE);

  const findings = await visitAllScreens(page, () =>
    Array.from(document.querySelectorAll("svg text"))
      .filter((label) => {
        const box = label.getBoundingClientRect();
        const chartBox = label.ownerSVGElement.getBoundingClientRect();
        const isOverlapping = Array.from(
          label.ownerSVGElement.querySelectorAll("text"),
        )
          .filter((other) => other !== label)
          .map((other) => other.getBoundingClientRect())
          .some(
            (other) =>
              other.left < box.right &&
              box.left < other.right &&
              Math.abs(other.top - box.top) < 11,
          );
        return (
          isOverlapping ||
          box.left < chartBox.left - 1 ||
          box.right > chartBox.right + 1
        );
      })
      .map((label) => label.textContent),
  );

  expect(findings).toEqual([]);
});
