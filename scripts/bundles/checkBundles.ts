// Fails when a production bundle contains development tooling.
import assert from "node:assert/strict";

import { readBundles } from "./readBundles";

const DEVELOPMENT_SOURCE = /^(dev|test|scripts)\//;

for (const { platform, sourcePaths } of readBundles()) {
  assert.ok(
    sourcePaths.includes("app/App.tsx"),
    `The ${platform} source map does not list app/App.tsx`,
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath)),
    [],
  );
  console.log(
    `${platform}: ${sourcePaths.length} modules, none from dev/, test/ or scripts/`,
  );
}
