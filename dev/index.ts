import { setStringAsync } from "expo-clipboard";
import { Platform } from "react-native";

import { registerApp } from "@/app/registerApp";
import { createDeviceServices } from "@/services/createDeviceServices";
import type { ShareRequest } from "@/services/services";

/** Desktop browsers have no share sheet. */
async function copyToClipboard({ message }: ShareRequest): Promise<void> {
  await setStringAsync(message);
  window.alert("The preview copied the shared text to the clipboard.");
}

const deviceServices = createDeviceServices();

registerApp({
  ...deviceServices,
  shareText: Platform.OS === "web" ? copyToClipboard : deviceServices.shareText,
});
