import { mixed, object } from "yup";

import { splitIntoChunks } from "@/domain/arrays";
import type {
  CalculationPayload,
  CalculationSummary,
} from "@/domain/history/calculation";
import { validateSummary } from "@/domain/history/validateSummary";
import { createValidator, textSchema } from "@/domain/schemas";
import { ignoreRejection } from "@/utils/ignoreRejection";

import type { KeyValueStorage } from "./keyValueStorage";
import {
  decodeRecord,
  encodeRecord,
  readRecord,
  type ReadResult,
} from "./records";

const SUMMARY_PREFIX = "calculation-summary/";
const PAYLOAD_PREFIX = "calculation-payload/";
const LOAD_BATCH_SIZE = 250;

const validatePayload = createValidator(
  object({
    label: textSchema,
    inputs: mixed().required(),
    outputs: mixed().required(),
  }),
);

interface LoadedHistory {
  summaries: CalculationSummary[];
  unreadableCount: number;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Stores each calculation under two keys. A record exists exactly while its
 * summary key does, so the summary is written last and removed first. Callers
 * serialize all calls on one TaskQueue.
 */
export class HistoryRepository {
  constructor(private readonly storage: KeyValueStorage) {}

  async loadSummaries(): Promise<LoadedHistory> {
    const { summaryKeys, payloadKeys } = await this.listKeys();
    const summaries: CalculationSummary[] = [];
    for (const batch of splitIntoChunks(summaryKeys, LOAD_BATCH_SIZE)) {
      for (const [key, text] of await this.storage.multiGet(batch)) {
        const result = decodeRecord(text, validateSummary);
        if (result.status === "ok" && key === SUMMARY_PREFIX + result.value.id)
          summaries.push(result.value);
      }
      if (batch.length === LOAD_BATCH_SIZE) await yieldToEventLoop();
    }
    // An orphan that cannot be removed now is removed by the next load.
    await ignoreRejection(
      this.removeOrphanedPayloads(summaryKeys, payloadKeys),
    );
    return {
      summaries,
      unreadableCount: summaryKeys.length - summaries.length,
    };
  }

  readPayload(id: string): Promise<ReadResult<CalculationPayload>> {
    return readRecord(this.storage, {
      key: PAYLOAD_PREFIX + id,
      validate: validatePayload,
    });
  }

  writeSummary(summary: CalculationSummary): Promise<void> {
    return this.storage.setItem(
      SUMMARY_PREFIX + summary.id,
      encodeRecord(summary),
    );
  }

  async insertCalculation(
    summary: CalculationSummary,
    encodedPayload: string | null,
  ): Promise<void> {
    if (encodedPayload !== null)
      await this.storage.setItem(PAYLOAD_PREFIX + summary.id, encodedPayload);
    await this.writeSummary(summary);
  }

  /** Returns the payload as stored, so that Undo restores even an unreadable one. */
  async removeCalculation(id: string): Promise<string | null> {
    const encodedPayload = await this.storage.getItem(PAYLOAD_PREFIX + id);
    await this.storage.multiRemove([SUMMARY_PREFIX + id]);
    // The record is already deleted; the next load removes an orphaned payload.
    await ignoreRejection(this.storage.multiRemove([PAYLOAD_PREFIX + id]));
    return encodedPayload;
  }

  async removeAllCalculations(): Promise<void> {
    const { summaryKeys, payloadKeys } = await this.listKeys();
    await this.storage.multiRemove(summaryKeys);
    await this.storage.multiRemove(payloadKeys);
  }

  private async listKeys(): Promise<{
    summaryKeys: string[];
    payloadKeys: string[];
  }> {
    const keys = await this.storage.getAllKeys();
    return {
      summaryKeys: keys.filter((key) => key.startsWith(SUMMARY_PREFIX)),
      payloadKeys: keys.filter((key) => key.startsWith(PAYLOAD_PREFIX)),
    };
  }

  private removeOrphanedPayloads(
    summaryKeys: string[],
    payloadKeys: string[],
  ): Promise<void> {
    const ids = new Set(
      summaryKeys.map((key) => key.slice(SUMMARY_PREFIX.length)),
    );
    return this.storage.multiRemove(
      payloadKeys.filter((key) => !ids.has(key.slice(PAYLOAD_PREFIX.length))),
    );
  }
}
