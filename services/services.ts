import type { View } from "react-native";

import type { DecimalMark } from "@/domain/formatting/decimalMark";

import type { EntitlementService } from "./billing/entitlementService";
import type { KeyValueStorage } from "./storage/keyValueStorage";

export interface ShareRequest {
  subject: string;
  message: string;
  /** The native view that the share popover points to on iPad. */
  anchor: View | null;
}

/** The injected platform dependencies. Each entry point and each test builds its own. */
export interface Services {
  storage: KeyValueStorage;
  entitlementService: EntitlementService;
  decimalMark: DecimalMark;
  getCurrentTime: () => Date;
  createUuid: () => string;
  computeSha256: (text: string) => Promise<string>;
  isOffline: () => Promise<boolean>;
  readClipboard: () => Promise<string>;
  shareText: (request: ShareRequest) => Promise<void>;
  requestReview: () => Promise<void>;
}
