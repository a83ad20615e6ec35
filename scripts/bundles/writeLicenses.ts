// Writes the licence of each package in the production bundles, for the Licences screen.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { readBundles } from "./readBundles";

const OUTPUT_PATH = "assets/licenses.json";
const PACKAGE_DIRECTORY = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;

interface PackageLicense {
  name: string;
  license: string;
  text: string;
}

function readLicense(directory: string): PackageLicense {
  const { name, license }: PackageLicense = JSON.parse(
    readFileSync(path.join(directory, "package.json"), "utf8"),
  );
  const paragraphs = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .flatMap((fileName) =>
      readFileSync(path.join(directory, fileName), "utf8")
        .trim()
        .split(/\n\s*\n/),
    );
  return {
    name,
    license,
    text: paragraphs
      .map((paragraph) => paragraph.replace(/\s+/g, " "))
      .join("\n\n"),
  };
}

const directories = new Set(
  readBundles().flatMap(({ sourcePaths }) =>
    sourcePaths.flatMap(
      (sourcePath) => sourcePath.match(PACKAGE_DIRECTORY) ?? [],
    ),
  ),
);
const licensesByName = new Map(
  [...directories].map(readLicense).map((license) => [license.name, license]),
);
const licenses = [...licensesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name, "en"),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
