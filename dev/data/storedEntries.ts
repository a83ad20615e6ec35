import { millisecondsInHour, millisecondsInWeek } from "date-fns/constants";

import type { CalculationRun } from "@/domain/history/calculation";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import { encodeRecord } from "@/services/storage/records";

import {
  FAKE_PURCHASE_KEY,
  type FakePurchase,
} from "../fakes/createFakeEntitlementService";
import { INPUT_GENERATORS } from "./inputGenerators";
import type { ToolScenario } from "./toolScenario";

const RECORD_INTERVAL_MS = 5.2 * millisecondsInHour;
const FAVORITE_STRIDE = 3;

/** Storage keys with their encoded values. */
export type StoredEntries = Record<string, string>;

export function buildSettingsEntry(
  overrides: Partial<Settings> = {},
): StoredEntries {
  return {
    settings: encodeRecord({
      ...DEFAULT_SETTINGS,
      onboarded: true,
      ...overrides,
    }),
  };
}

/** A subscription that both the fake store and the app know. */
export function buildProEntries(
  expiryTimeMs: number = Date.now() + millisecondsInWeek,
): StoredEntries {
  const purchase: FakePurchase = {
    source: "subscription",
    startTimeMs: 0,
    expiryTimeMs,
  };
  return {
    [FAKE_PURCHASE_KEY]: JSON.stringify(purchase),
    entitlement: encodeRecord({
      isPro: true,
      source: purchase.source,
      expiresAt: new Date(expiryTimeMs),
      lastVerifiedAt: new Date(purchase.startTimeMs),
    }),
  };
}

export function buildDraftEntry(
  { toolId, draft }: ToolScenario,
  label = "",
): StoredEntries {
  return { [`draft/${toolId}`]: encodeRecord({ label, fields: draft }) };
}

/** Stores `runs` newest first, going back from `now`. Every third is a favourite. */
export function buildHistoryEntries(
  runs: CalculationRun[],
  now: Date,
): StoredEntries {
  const entries: StoredEntries = {};
  runs.forEach(({ toolId, payload, isSample, headline, badge }, index) => {
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
    const timestamp = new Date(
      now.getTime() - index * RECORD_INTERVAL_MS,
    ).toISOString();
    entries[`calculation-payload/${id}`] = encodeRecord(payload);
    entries[`calculation-summary/${id}`] = encodeRecord({
      id,
      toolId,
      title: payload.label,
      inputHash: index.toString(16).padStart(64, "0"),
      isFavorite: index % FAVORITE_STRIDE === FAVORITE_STRIDE - 1,
      isSample,
      createdAt: timestamp,
      updatedAt: timestamp,
      headline,
      badge,
    });
  });
  return entries;
}

/** Returns `count` copies of `run`, labelled "Lot 1", "Lot 2" and so on. */
export function repeatRun(
  run: CalculationRun,
  count: number,
): CalculationRun[] {
  return Array.from({ length: count }, (_, index) => ({
    ...run,
    payload: { ...run.payload, label: `Lot ${index + 1}` },
  }));
}

/** Summaries without payloads: all that launch and History read, and all that a browser's storage quota holds of 10,000. */
export function buildSummaryEntries(recordCount: number): StoredEntries {
  const entries = buildHistoryEntries(
    repeatRun(INPUT_GENERATORS.aql.runSample(), recordCount),
    new Date(),
  );
  return Object.fromEntries(
    Object.entries(entries).filter(([key]) =>
      key.startsWith("calculation-summary/"),
    ),
  );
}
