import { millisecondsInDay } from "date-fns/constants";

import { buildProEntries } from "@/dev/data/storedEntries";
import { FAKE_MODE_KEY } from "@/dev/fakes/createFakeEntitlementService";
import { createNodeServices } from "@/dev/fakes/createNodeServices";
import { MemoryStorage } from "@/dev/fakes/memoryStorage";
import { FREE_STATUS, PRO_PRODUCT_ID } from "@/domain/entitlement/entitlement";

import { createStores } from "./createStores";

const EXPIRY_TIME_MS = Date.parse("2027-02-01T00:00:00.000Z");
const GRACE_PERIOD_MS = 3 * millisecondsInDay;

async function loadAfterExpiry(elapsedMs, mode, isOffline = false) {
  const services = createNodeServices({
    storage: new MemoryStorage({
      ...buildProEntries(EXPIRY_TIME_MS),
      [FAKE_MODE_KEY]: mode,
    }),
    getCurrentTime: () => new Date(EXPIRY_TIME_MS + elapsedMs),
    isOffline: async () => isOffline,
  });
  const { entitlement } = createStores(services);
  await entitlement.getState().loadEntitlement();
  return {
    getState: entitlement.getState,
    entitlementService: services.entitlementService,
  };
}

test.each([
  [
    "holds at the end of the grace period while the store is unreachable",
    GRACE_PERIOD_MS,
    "unreachable",
    false,
    true,
  ],
  [
    "ends 1 ms after the grace period",
    GRACE_PERIOD_MS + 1,
    "unreachable",
    false,
    false,
  ],
  [
    "ends without grace when the store reports the expiry",
    1,
    "ok",
    false,
    false,
  ],
  [
    "holds in the grace period when the store answers from its offline cache",
    1,
    "ok",
    true,
    true,
  ],
])("Pro %s", async (_name, elapsedMs, mode, isOffline, expected) => {
  const { getState } = await loadAfterExpiry(elapsedMs, mode, isOffline);

  await getState().refreshEntitlement();

  expect(getState().hasPro).toBe(expected);
});

test("Pro holds past its expiry while the store still confirms it", async () => {
  const { getState, entitlementService } = await loadAfterExpiry(
    10 * millisecondsInDay,
    "ok",
  );
  jest.spyOn(entitlementService, "getEntitlement").mockResolvedValue({
    isPro: true,
    source: "subscription",
    expiresAt: new Date(EXPIRY_TIME_MS).toISOString(),
  });

  await getState().refreshEntitlement();

  expect(getState().hasPro).toBe(true);
});

test("a stale response does not undo a later purchase", async () => {
  const { getState, entitlementService } = await loadAfterExpiry(1, "ok");
  let resolveStaleResponse;
  jest
    .spyOn(entitlementService, "getEntitlement")
    .mockReturnValueOnce(
      new Promise((resolve) => (resolveStaleResponse = resolve)),
    );
  const staleRefresh = getState().refreshEntitlement();
  await getState().purchasePro(PRO_PRODUCT_ID);

  resolveStaleResponse(FREE_STATUS);
  await staleRefresh;

  expect(getState().hasPro).toBe(true);
});

test("a cancelled purchase leaves the entitlement unchanged", async () => {
  const { getState, entitlementService } = await loadAfterExpiry(1, "ok");
  jest.spyOn(entitlementService, "startTrial").mockResolvedValue("cancelled");
  const { entitlement } = getState();

  await getState().purchasePro(PRO_PRODUCT_ID);

  expect(getState().entitlement).toBe(entitlement);
});
