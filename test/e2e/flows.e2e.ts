import {
  buildProEntries,
  buildSettingsEntry,
  buildSummaryEntries,
} from "@/dev/data/storedEntries";
import { splitIntoSubgroups } from "@/domain/statistics/subgroups";
import { CAPABILITY_SAMPLE_INPUTS } from "@/domain/tools/capability/capabilitySample";
import {
  dragByTouch,
  fillFields,
  getControl,
  pressButtons,
  pressControl,
  waitForText,
  writeClipboard,
} from "@/scripts/preview/pageActions";

import { buildLotEntries } from "../support/historyDriver";
import { setUpPreview } from "./previewFixture";

const openApp = setUpPreview();

async function listHistoryTitles(page) {
  await getControl(page, /^Options for/).waitFor();
  return page
    .getByLabel(/^Options for/)
    .evaluateAll((buttons) =>
      buttons.map(({ ariaLabel }) => ariaLabel.replace("Options for ", "")),
    );
}

test("a fresh install shares a capability study of a pasted German sheet", async () => {
  const rows = splitIntoSubgroups(CAPABILITY_SAMPLE_INPUTS.values, 5).map(
    (values, index) =>
      [
        index + 1,
        "04.01.2027",
        ...values.map((value) => value.toFixed(3).replace(".", ",")),
      ].join("\t"),
  );
  const page = await openApp(buildSettingsEntry({ onboarded: false }), {
    locale: "de-DE",
  });
  await pressButtons(page, "Next", "Next", "Start", "New study");
  await writeClipboard(
    page,
    ["Bohrung", "Nr\tDatum\tx1\tx2\tx3\tx4\tx5", ...rows].join("\r\n"),
  );
  await pressButtons(page, "Paste Measurements", "Use 125 values");
  await fillFields(page, { "Lower (LSL)": "24,95", "Upper (USL)": "25,05" });

  await Promise.all([
    page.waitForEvent("dialog").then((dialog) => dialog.accept()),
    pressButtons(page, "Calculate", "Share as text"),
  ]);

  expect(await page.evaluate("navigator.clipboard.readText()")).toMatch(
    /^Cp\/Cpk: Bohrung\n.*Cpk 1,20: Marginal/s,
  );
});

test("five lots judged offline are in History after a reload", async () => {
  const page = await openApp();
  await pressButtons(page, "AQL");
  await page.context().setOffline(true);
  for (const lotNumber of [1, 2, 3, 4, 5]) {
    await fillFields(page, {
      "Lot size": "500",
      "Defects found": "1",
      "Label (optional)": `Lot ${lotNumber}`,
    });
    await pressButtons(page, "Calculate", "Edit inputs");
  }

  await page.context().setOffline(false);
  await page.reload();
  await pressControl(page, "History", "tab");

  expect(await listHistoryTitles(page)).toEqual([
    "Lot 5",
    "Lot 4",
    "Lot 3",
    "Lot 2",
    "Lot 1",
  ]);
});

test("the return key walks through a gage study, across operators", async () => {
  const page = await openApp(buildProEntries());
  await pressButtons(
    page,
    "Gage R&R",
    "Decrease operators",
    "Decrease trials",
    ...Array(7).fill("Decrease parts"),
    "Go to the first gap",
  );

  await page.keyboard.type("1\n1.2\n2\n2.2\n3\n3.2\n1.2\n1\n2.2\n2\n3.2\n3", {
    delay: 30,
  });
  await pressButtons(page, "Calculate");

  expect(await page.getByText(/^Measurement error is/).textContent()).toContain(
    "16.70%",
  );
});

test("row-by-row entry continues onto a second page", async () => {
  const page = await openApp();
  await pressButtons(page, "I-MR");
  await pressControl(page, "Row by row", "radio");
  await pressControl(page, "Value 1", "textbox");

  await page.keyboard.type("1\n2\n3\n4\n5\n6\n7\n8\n9\n10\n11\n12", {
    delay: 30,
  });

  expect(await page.getByText(/values · /).textContent()).toBe(
    "12 values · 1 to 12",
  );
});

test("Calculate scrolls the first error into view", async () => {
  const page = await openApp({}, { viewport: { width: 320, height: 400 } });
  await pressButtons(page, "New study");
  await fillFields(page, { Measurements: "9.8 10.1" });

  await pressButtons(page, "Calculate");
  await page.waitForFunction(
    "document.querySelector('[role=alert]').getBoundingClientRect().bottom < 340",
  );

  expect((await page.getByRole("alert").boundingBox()).y).toBeGreaterThan(60);
});

test("dragging a fishbone cause reorders it", async () => {
  const page = await openApp(buildProEntries());
  await pressButtons(page, "Fishbone", "Use sample data");

  await dragByTouch(getControl(page, "Reorder Man cause 1"), { x: 0, y: 80 });
  await page.waitForFunction(
    "document.querySelector('[aria-label=\"Man cause 1\"]').value.startsWith('Tool')",
  );

  expect(await getControl(page, "Man cause 2", "textbox").inputValue()).toBe(
    "New operator on nights",
  );
});

test("dragging on a control chart reads a point", async () => {
  const page = await openApp();
  await pressButtons(page, "I-MR", "Use sample data", "Calculate");

  await dragByTouch(getControl(page, /^Individual values/, "img"), {
    x: 150,
    y: 0,
  });

  expect(await page.getByText(/^Point \d+: /).textContent()).toBe(
    "Point 25: 55.10",
  );
});

test("swiping a History row reveals Delete", async () => {
  const page = await openApp(buildLotEntries(2));
  await pressControl(page, "History", "tab");

  await dragByTouch(getControl(page, /^Lot 1/), { x: -130, y: 0 });
  await page.getByLabel("Delete").first().click();
  await waitForText(page, "Deleted “Lot 1”");

  expect(await listHistoryTitles(page)).toEqual(["Lot 2"]);
});

test("History mounts only the rows near the viewport of 10,000", async () => {
  const page = await openApp(buildSummaryEntries(10_000));
  await pressControl(page, "History", "tab");
  await getControl(page, "Options for Lot 15").waitFor();
  await page.waitForTimeout(1500);

  expect((await listHistoryTitles(page)).length).toBeLessThan(60);
});
