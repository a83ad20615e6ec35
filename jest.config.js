const ALIAS = { "^@/(.*)$": "<rootDir>/$1" };
const SOURCE_PATTERN = "\\.m?[jt]sx?$";
const ESM_PACKAGES = "d3-|internmap";
const NATIVE_PACKAGES =
  "@?react-native|@?expo|@react-navigation|standard-navigation";

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setUpScreenTests.ts"],
    transform: {
      [SOURCE_PATTERN]: [
        "babel-jest",
        {
          caller: {
            name: "metro",
            bundler: "metro",
            platform,
            supportsReactCompiler: true,
          },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${NATIVE_PACKAGES}|${ESM_PACKAGES})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper: {
      ...ALIAS,
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      "^react-native-draggable-flatlist$":
        "<rootDir>/node_modules/react-native-draggable-flatlist/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each screen suite loads the whole app; recycling workers bounds their heap.
  workerIdleMemoryLimit: "512MB",
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      setupFiles: ["<rootDir>/test/support/setUpPropertyTests.ts"],
      transform: { [SOURCE_PATTERN]: "babel-jest" },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
      moduleNameMapper: ALIAS,
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
