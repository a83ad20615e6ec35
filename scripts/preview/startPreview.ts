import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import {
  chromium,
  type BrowserContextOptions,
  type Page,
} from "playwright-core";
import sirv from "sirv";

import {
  buildSettingsEntry,
  type StoredEntries,
} from "@/dev/data/storedEntries";

const PREVIEW_DIRECTORY = "dev/dist";
const ACTION_TIMEOUT_MS = 20_000;

export interface Preview {
  origin: string;
  /** Returns a blank page whose storage holds `entries`, with onboarding done unless they say otherwise. */
  createPage: (
    entries?: StoredEntries,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
  close: () => Promise<void>;
}

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync("which", ["chromium"], { encoding: "utf8" }).trim()
  );
}

/** Serves the output of `npm run build:preview` on loopback and starts Chromium. */
export async function startPreview(): Promise<Preview> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const server = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, "127.0.0.1");
  await once(server, "listening");
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    origin,
    createPage: async (entries = {}, options = {}) => {
      const localStorage = Object.entries({
        ...buildSettingsEntry(),
        ...entries,
      }).map(([name, value]) => ({ name, value }));
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        locale: "en-GB",
        reducedMotion: "reduce",
        permissions: ["clipboard-read", "clipboard-write"],
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...options,
      });
      // With loopback as its only network, Chromium would report being offline.
      await page.addInitScript(
        "Object.defineProperty(navigator, 'onLine', { value: true })",
      );
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      return page;
    },
    close: async () => {
      await browser.close();
      server.close();
    },
  };
}
