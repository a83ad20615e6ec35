import { millisecondsInDay } from "date-fns/constants";
import { object, type InferType } from "yup";

import { booleanSchema, createEnumSchema, textSchema } from "@/domain/schemas";

export const PRO_PRODUCT_ID = "specline_pro_monthly";
export const TRIAL_DAYS = 7;
const GRACE_PERIOD_MS = 3 * millisecondsInDay;

export const entitlementSchema = object({
  isPro: booleanSchema,
  source: createEnumSchema(["trial", "subscription", "none"]),
  expiresAt: textSchema.nullable(),
  lastVerifiedAt: textSchema,
});

export type Entitlement = InferType<typeof entitlementSchema>;
export type EntitlementStatus = Omit<Entitlement, "lastVerifiedAt">;

export const FREE_STATUS: EntitlementStatus = {
  isPro: false,
  source: "none",
  expiresAt: null,
};

/**
 * The last known entitlement holds until `expiresAt` plus three days. A later
 * `lastVerifiedAt` replaces `expiresAt`: the store confirmed Pro past its
 * expiry, as it does while it retries a payment.
 */
export function hasProAccess(
  entitlement: Entitlement | null,
  now: Date,
): boolean {
  if (!entitlement?.isPro) return false;
  const { expiresAt, lastVerifiedAt } = entitlement;
  const endTime = Math.max(
    Date.parse(expiresAt ?? lastVerifiedAt),
    Date.parse(lastVerifiedAt),
  );
  return now.getTime() <= endTime + GRACE_PERIOD_MS;
}
