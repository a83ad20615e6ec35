import { requireOptionalNativeModule } from "expo";

import { registerApp } from "@/app/registerApp";
import type { StoreBillingModule } from "@/modules/store-billing/storeBillingModule";
import { createStoreEntitlementService } from "@/services/billing/createStoreEntitlementService";
import { createDeviceServices } from "@/services/createDeviceServices";

const deviceServices = createDeviceServices();
const billingModule =
  requireOptionalNativeModule<StoreBillingModule>("StoreBilling");

registerApp({
  ...deviceServices,
  entitlementService: createStoreEntitlementService(
    billingModule,
    deviceServices.getCurrentTime,
  ),
});
