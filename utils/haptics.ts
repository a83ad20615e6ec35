import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import { ignoreRejection } from "./ignoreRejection";

export function playHaptic(): void {
  // The call rejects on a device without a vibration motor.
  void ignoreRejection(impactAsync(ImpactFeedbackStyle.Light));
}
