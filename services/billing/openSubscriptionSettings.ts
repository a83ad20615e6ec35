import Constants from "expo-constants";
import { Linking, Platform } from "react-native";

import { PRO_PRODUCT_ID } from "@/domain/entitlement/entitlement";

export function openSubscriptionSettings(): Promise<void> {
  return Linking.openURL(
    Platform.OS === "ios"
      ? "https://apps.apple.com/account/subscriptions"
      : `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=${Constants.expoConfig?.android?.package}`,
  );
}
