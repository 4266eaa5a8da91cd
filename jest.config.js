const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/server/(.venv|var)/", "<rootDir>/build/"],
};

/** Screens and device adapters, once for each phone platform. */
function createPlatformProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      "<rootDir>/{components,features}/**/*.test.tsx",
      "<rootDir>/lib/device/**/*.test.{ts,tsx}",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/screens/setup.ts"],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{bench,components,dev,features,lib,test,server/assets}/**/*.test.ts"],
      testPathIgnorePatterns: [
        "/node_modules/",
        "<rootDir>/lib/device/",
        "<rootDir>/test/contract/",
      ],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
