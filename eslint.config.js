const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** A layer may import only the layers after it. */
const LAYERS = ["app", "components", "hooks", "stores", "services", "domain"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

const PRODUCTION_IMPORT_PATTERNS = [
  {
    regex: "^(@|\\.+)/(.*/)?(dev|test|scripts)/",
    message: "Production code must not import development tooling.",
  },
  {
    regex: "^(lucide-react-native|date-fns|@expo-google-fonts/inter)$",
    allowTypeImports: true,
    message: "Import the submodule; the barrel adds megabytes to the bundle.",
  },
];

const PLATFORM_IMPORT_PATTERN = {
  regex: "^(react|expo|@react|@expo|zustand|@/config)",
  message: "domain/ is pure TypeScript.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [...PRODUCTION_IMPORT_PATTERNS, ...patterns] },
      ],
    },
  };
}

function restrictLayerImports(layer, index) {
  const patterns = LAYERS.slice(0, index).map((outerLayer) => ({
    regex: `^@/${outerLayer}/`,
    message: `${layer}/ must not import ${outerLayer}/.`,
  }));
  if (layer === "domain") patterns.push(PLATFORM_IMPORT_PATTERN);
  return restrictImports([`${layer}/**`], patterns);
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks toSorted." },
        { property: "groupBy", message: "Hermes lacks groupBy." },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  restrictImports(["index.ts", "config/**", "modules/**", "utils/**"], []),
  ...LAYERS.map(restrictLayerImports),
]);
