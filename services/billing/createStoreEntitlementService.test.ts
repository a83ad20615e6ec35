import { FREE_STATUS, PRO_PRODUCT_ID } from "@/domain/entitlement/entitlement";

import { createStoreEntitlementService } from "./createStoreEntitlementService";

const BASE_OFFER = {
  offerToken: "base",
  localPrice: "4,99 €",
  billingPeriod: "P1M",
  trialPeriod: null,
};
const TRIAL_OFFER = { ...BASE_OFFER, offerToken: "trial", trialPeriod: "P1W" };
const PURCHASE_TIME_MS = new Date(2027, 0, 1).getTime();

function createService({
  offers = [BASE_OFFER, TRIAL_OFFER],
  purchases = [],
  now = new Date(PURCHASE_TIME_MS),
} = {}) {
  const billingModule = {
    getOffers: async () => offers,
    getPurchases: async () => purchases,
    purchaseOffer: jest.fn(async () => "purchased"),
    syncPurchases: jest.fn(async () => undefined),
  };
  return {
    billingModule,
    service: createStoreEntitlementService(billingModule, () => now),
  };
}

test("getOffer prefers the offer with a trial", async () => {
  expect(await createService().service.getOffer()).toEqual({
    productId: PRO_PRODUCT_ID,
    localPrice: "4,99 €",
    billingPeriod: { count: 1, unit: "month" },
    trialDays: 7,
  });
});

test("getOffer has no trial days for an ineligible user", async () => {
  expect(
    (await createService({ offers: [BASE_OFFER] }).service.getOffer())
      .trialDays,
  ).toBe(0);
});

test("getOffer rejects when the store has no offer", async () => {
  await expect(
    createService({ offers: [] }).service.getOffer(),
  ).rejects.toThrow("no offer");
});

test("startTrial purchases the trial offer", async () => {
  const { service, billingModule } = createService();

  await service.startTrial(PRO_PRODUCT_ID);

  expect(billingModule.purchaseOffer).toHaveBeenCalledWith(
    PRO_PRODUCT_ID,
    "trial",
  );
});

test.each([
  ["restore", 1],
  ["getEntitlement", 0],
])("%s calls syncPurchases %i times", async (methodName, expectedCount) => {
  const { service, billingModule } = createService();

  await service[methodName]();

  expect(billingModule.syncPurchases).toHaveBeenCalledTimes(expectedCount);
});

test.each(["pending", "suspended"])(
  "a %s purchase grants nothing",
  async (state) => {
    const { service } = createService({
      purchases: [{ state, purchaseTimeMs: PURCHASE_TIME_MS }],
    });

    expect(await service.getEntitlement()).toEqual(FREE_STATUS);
  },
);

test("a current App Store entitlement grants Pro despite a past expiry", async () => {
  const { service } = createService({
    purchases: [
      {
        state: "purchased",
        purchaseTimeMs: 0,
        expiryTimeMs: 1000,
        isTrial: true,
      },
    ],
  });

  expect(await service.getEntitlement()).toEqual({
    isPro: true,
    source: "trial",
    expiresAt: "1970-01-01T00:00:01.000Z",
  });
});

test.each([
  ["the trial's end", new Date(2027, 0, 7), new Date(2027, 0, 8)],
  ["the first renewal", new Date(2027, 0, 8), new Date(2027, 1, 8)],
  ["a later renewal", new Date(2028, 2, 20), new Date(2028, 3, 8)],
])(
  "estimates a Google Play expiry as %s",
  async (_name, now, expectedExpiry) => {
    const { service } = createService({
      purchases: [{ state: "purchased", purchaseTimeMs: PURCHASE_TIME_MS }],
      now,
    });

    expect((await service.getEntitlement()).expiresAt).toBe(
      expectedExpiry.toISOString(),
    );
  },
);

test.each(["getOffer", "startTrial", "restore", "getEntitlement"])(
  "%s rejects without the native module",
  async (methodName) => {
    await expect(
      createStoreEntitlementService(null, () => new Date())[methodName](),
    ).rejects.toThrow("not available");
  },
);
