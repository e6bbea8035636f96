const expo = require("jest-expo/jest-preset");

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  modulePathIgnorePatterns: ["<rootDir>/.build", "<rootDir>/dist"],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/src/{rules,store,services/storage}/**/*.test.ts"],
      setupFiles: ["<rootDir>/src/__tests__/seed.ts"],
      transform: { "\\.[jt]s$": ["babel-jest", { caller: { name: "metro", platform: "ios" } }] },
      transformIgnorePatterns: ["/node_modules/(?!(expo|base32768)/)"],
    },
    {
      ...shared,
      displayName: "app",
      preset: "jest-expo",
      transformIgnorePatterns: expo.transformIgnorePatterns.map((pattern) =>
        pattern.replace("|expo|", "|expo|base32768|")
      ),
      resolver: "react-native-worklets/jest/resolver.js",
      testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
      testPathIgnorePatterns: ["<rootDir>/src/(rules|store|services/storage)/"],
      setupFiles: ["<rootDir>/src/__tests__/seed.ts", "react-native-gesture-handler/jestSetup"],
    },
  ],
};
