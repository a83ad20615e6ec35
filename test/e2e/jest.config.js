const [nodeProject] = require("../../jest.config").projects;

module.exports = {
  ...nodeProject,
  displayName: "chromium",
  rootDir: "../..",
  testMatch: ["<rootDir>/test/e2e/*.e2e.ts"],
  testTimeout: 240_000,
  maxWorkers: 1,
};
