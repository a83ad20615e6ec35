import { screen } from "@testing-library/react-native";

import { MemoryStorage } from "@/dev/fakes/memoryStorage";

import {
  countHistoryRows,
  expectTexts,
  launchApp,
  pressControls,
  restartApp,
} from "../support/appDriver";
import { buildLotEntries } from "../support/historyDriver";

test("onboarding is not shown again after a restart", async () => {
  const app = await launchApp({}, { storage: new MemoryStorage() });
  await pressControls("Next", "Next", "Start");

  await restartApp(app);

  expectTexts("Is your process capable?");
});

test("Home has no Recents or Favorites row on first use", async () => {
  await launchApp();

  expect(
    screen.queryAllByRole("heading", { name: /Recents|Favorites/ }),
  ).toEqual([]);
});

test("decimal places apply to saved results", async () => {
  await launchApp();

  await pressControls("Try a sample", "Back", "Settings", "4", "History");

  expectTexts("Cpk 1.1986");
});

test.each([
  ["Delete all", 0],
  ["Cancel", 2],
])("%s in the confirmation leaves %i records", async (label, expectedCount) => {
  await launchApp(buildLotEntries(2));

  await pressControls("Settings", "Delete all history", label, "History");

  expect(countHistoryRows()).toBe(expectedCount);
});

test("About says that history is not backed up", async () => {
  await launchApp();

  await pressControls("Settings", "About");

  expectTexts("History is not backed up");
});

test("Licences shows a bundled package's licence text", async () => {
  await launchApp();

  await pressControls("Settings", "About", "Licences", "jstat");

  expectTexts(/Permission is hereby granted/);
});
