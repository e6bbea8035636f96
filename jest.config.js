const expo = require("jest-expo/jest-preset");

const ES_MODULES_ONLY = "country-to-currency";

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  modulePathIgnorePatterns: ["<rootDir>/.build", "<rootDir>/dist"],
};

const native = {
  ...shared,
  transformIgnorePatterns: expo.transformIgnorePatterns.map((pattern) =>
    pattern.replace("|expo|", `|expo|${ES_MODULES_ONLY}|`)
  ),
  resolver: "react-native-worklets/jest/resolver.js",
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/src/{rules,store,services/storage}/**/*.test.ts"],
      setupFiles: ["<rootDir>/src/__tests__/seed.ts"],
      transform: { "\\.[jt]s$": "<rootDir>/src/__tests__/support/stripTypes.js" },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES_ONLY})/)`],
    },
    {
      ...native,
      displayName: "app",
      preset: "jest-expo",
      testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
      testPathIgnorePatterns: ["<rootDir>/src/(rules|store|services/storage)/"],
      setupFiles: ["<rootDir>/src/__tests__/seed.ts", "react-native-gesture-handler/jestSetup"],
    },
    {
      ...native,
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: [
        "<rootDir>/src/services/__tests__/{files,imageFiles,imagePicker,location}.test.ts",
      ],
      setupFiles: ["<rootDir>/src/services/__tests__/idleCallbacks.ts"],
    },
  ],
};
