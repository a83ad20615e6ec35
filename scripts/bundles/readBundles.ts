import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = "dist/_expo/static/js";
const PLATFORMS = ["ios", "android"];

interface Bundle {
  platform: string;
  byteCount: number;
  /** Relative to the repository root. */
  sourcePaths: string[];
}

function readBundle(platform: string): Bundle {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  if (fileName === undefined)
    throw new Error(`No Hermes bytecode in ${directory}`);
  const bundlePath = path.join(directory, fileName);
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, "utf8"),
  );
  return {
    platform,
    byteCount: statSync(bundlePath).size,
    sourcePaths: sourceMap.sources.map((source) => source.replace(/^\//, "")),
  };
}

/** Reads the output of `npm run build:bundles`. */
export function readBundles(): Bundle[] {
  return PLATFORMS.map(readBundle);
}
