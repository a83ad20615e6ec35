import { setStringAsync } from "expo-clipboard";
import { Platform } from "react-native";

import { registerApp } from "@/app/registerApp";
import { createEnumSchema } from "@/domain/schemas";
import { createDeviceServices } from "@/services/createDeviceServices";
import type { ShareRequest } from "@/services/services";

import {
  createFakeEntitlementService,
  STORE_MODES,
} from "./fakes/createFakeEntitlementService";

/** Desktop browsers have no share sheet. */
async function copyToClipboard({ message }: ShareRequest): Promise<void> {
  await setStringAsync(message);
  window.alert("The preview copied the shared text to the clipboard.");
}

const deviceServices = createDeviceServices();
const storeMode = createEnumSchema(STORE_MODES)
  .label("EXPO_PUBLIC_STORE_MODE")
  .validateSync(process.env.EXPO_PUBLIC_STORE_MODE ?? "ok");

registerApp({
  ...deviceServices,
  entitlementService: createFakeEntitlementService(storeMode, deviceServices),
  shareText: Platform.OS === "web" ? copyToClipboard : deviceServices.shareText,
});
