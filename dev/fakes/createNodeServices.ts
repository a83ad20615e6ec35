import { createHash, randomUUID } from "node:crypto";

import type { Services } from "@/services/services";

import { createFakeEntitlementService } from "./createFakeEntitlementService";
import { MemoryStorage } from "./memoryStorage";

/** Services for tests and benchmarks that run in Node. */
export function createNodeServices(
  overrides: Partial<Services> = {},
): Services {
  const {
    storage = new MemoryStorage(),
    getCurrentTime = (): Date => new Date(),
  } = overrides;
  return {
    storage,
    entitlementService: createFakeEntitlementService("ok", {
      storage,
      getCurrentTime,
    }),
    decimalMark: ".",
    getCurrentTime,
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
