import type { Page } from "playwright-core";

import type { StoredEntries } from "@/dev/data/storedEntries";

export interface ScreenState {
  name: string;
  entries?: StoredEntries;
  /** Leads from the first screen to the state. */
  navigate?: (page: Page) => Promise<unknown>;
  /** Keeps the device's height instead of growing to show all content. */
  isFixedHeight?: boolean;
}
