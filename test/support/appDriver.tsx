import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { App } from "@/app/App";
import { buildSettingsEntry } from "@/dev/data/storedEntries";
import { createNodeServices } from "@/dev/fakes/createNodeServices";
import { MemoryStorage } from "@/dev/fakes/memoryStorage";
import { createStores } from "@/stores/createStores";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export async function advanceTime(durationMs = 300) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(services) {
  const stores = createStores(services);
  render(<App services={services} stores={stores} />);
  await advanceTime(0);
  await advanceTime();
  return { services, stores, storage: services.storage };
}

/** Launches the app on a phone with `entries` in storage and onboarding done. */
export function launchApp(entries = {}, serviceOverrides = {}) {
  Dimensions.set({ window: PHONE_WINDOW });
  const storage = new MemoryStorage({ ...buildSettingsEntry(), ...entries });
  return mountApp(createNodeServices({ storage, ...serviceOverrides }));
}

/** Kills the app without running its pending timers, and launches it on the same storage. */
export function restartApp({ services }) {
  screen.unmount();
  jest.clearAllTimers();
  return mountApp(services);
}

export async function pressControls(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime();
  }
}

export function fillFields(texts) {
  for (const [label, text] of Object.entries(texts)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Gives each chart a width, as the native layout pass does. */
export function layOutCharts() {
  for (const chart of screen.queryAllByRole("img")) {
    fireEvent(chart, "layout", { nativeEvent: { layout: { width: 324 } } });
  }
}

export function expectTexts(...texts) {
  for (const text of texts)
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectFieldText(label, text) {
  expect(screen.getByLabelText(label)).toHaveProp("value", text);
}

export function countHistoryRows() {
  return screen.queryAllByLabelText(/^Options for/).length;
}
