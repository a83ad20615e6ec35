import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  configure as configureNetInfo,
  fetch as fetchNetInfo,
} from "@react-native-community/netinfo";
import { getStringAsync } from "expo-clipboard";
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from "expo-crypto";
import { getLocales } from "expo-localization";
import { requestReview } from "expo-store-review";
import { findNodeHandle, Share } from "react-native";

import type { Services, ShareRequest } from "./services";

async function isOffline(): Promise<boolean> {
  const { isConnected } = await fetchNetInfo();
  return isConnected === false;
}

async function shareText({
  subject,
  message,
  anchor,
}: ShareRequest): Promise<void> {
  await Share.share(
    { title: subject, message },
    { subject, anchor: findNodeHandle(anchor) ?? undefined },
  );
}

export function createDeviceServices(): Omit<Services, "entitlementService"> {
  // By default NetInfo polls a remote address to test reachability.
  configureNetInfo({ reachabilityShouldRun: () => false });
  return {
    storage: AsyncStorage,
    decimalMark: getLocales()[0].decimalSeparator === "," ? "," : ".",
    getCurrentTime: () => new Date(),
    createUuid: randomUUID,
    computeSha256: (text) =>
      digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    isOffline,
    readClipboard: getStringAsync,
    shareText,
    requestReview,
  };
}
