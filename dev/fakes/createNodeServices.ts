import { createHash, randomUUID } from "node:crypto";

import type { Services } from "@/services/services";

import { MemoryStorage } from "./memoryStorage";

/** Services for tests and benchmarks that run in Node. */
export function createNodeServices(
  overrides: Partial<Services> = {},
): Services {
  return {
    storage: new MemoryStorage(),
    decimalMark: ".",
    getCurrentTime: () => new Date(),
    createUuid: randomUUID,
    computeSha256: async (text) =>
      createHash("sha256").update(text).digest("hex"),
    isOffline: async () => false,
    readClipboard: async () => "",
    shareText: async () => undefined,
    requestReview: async () => undefined,
    ...overrides,
  };
}
