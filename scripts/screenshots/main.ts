// Usage: npm run screenshots -- [--only <name pattern>] [--sizes 320x568,844x390] [--schemes light]
import { parseArgs } from "node:util";
import type { Page } from "playwright-core";

import { startPreview, type Preview } from "../preview/startPreview";
import { APP_STATES } from "./appStates";
import { CAPABILITY_STATES } from "./capabilityStates";
import { PRO_STATES } from "./proStates";
import type { ScreenState } from "./screenState";
import { TOOL_STATES } from "./toolStates";

const OUTPUT_DIRECTORY = "screenshots";
const SETTLE_DURATION_MS = 350;
const MAX_HEIGHT = 6000;

function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll("div")].filter(
      (element) =>
        getComputedStyle(element).overflowY === "auto" &&
        !element.closest("[aria-hidden=true]"),
    );
    return Math.max(
      0,
      ...scrollViews.map(
        (element) => element.scrollHeight - element.clientHeight,
      ),
    );
  });
}

async function captureState(
  preview: Preview,
  state: ScreenState,
  size: string,
  scheme: string,
): Promise<void> {
  const [width, height] = size.split("x").map(Number);
  const page = await preview.createPage(state.entries, {
    viewport: { width, height },
    colorScheme: scheme === "dark" ? "dark" : "light",
    deviceScaleFactor: 2,
    hasTouch: true,
  });
  await page.goto(preview.origin);
  await page.getByRole("heading").first().waitFor();
  await state.navigate?.(page);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  if (!state.isFixedHeight) {
    await page.setViewportSize({
      width,
      height: Math.min(MAX_HEIGHT, height + (await measureOverflow(page))),
    });
    await page.waitForTimeout(SETTLE_DURATION_MS);
  }
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${size}-${scheme}/${state.name}.png`,
  });
  await page.close();
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      only: { type: "string", default: "" },
      sizes: { type: "string", default: "390x844,1180x820" },
      schemes: { type: "string", default: "light,dark" },
    },
  });
  const states = [
    ...APP_STATES,
    ...CAPABILITY_STATES,
    ...PRO_STATES,
    ...TOOL_STATES,
  ].filter(({ name }) => new RegExp(values.only).test(name));
  const preview = await startPreview();
  try {
    for (const state of states) {
      console.log(state.name);
      await Promise.all(
        values.sizes
          .split(",")
          .flatMap((size) =>
            values.schemes
              .split(",")
              .map((scheme) => captureState(preview, state, size, scheme)),
          ),
      );
    }
  } finally {
    await preview.close();
  }
}

void main();
