const expoPreset = (platform) => require(`jest-expo/${platform}/jest-preset`);

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/src/**/*.test.ts?(x)"],
  setupFilesAfterEnv: ["<rootDir>/src/testing/screen-setup.tsx"],
  moduleNameMapper: {
    "\\.svg$": "<rootDir>/src/testing/blank-drawing.ts",
    "\\.css$": "<rootDir>/src/testing/blank-drawing.ts",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
  transformIgnorePatterns: [
    expoPreset(platform).transformIgnorePatterns[0].replace("(?!(", "(?!(nativewind|"),
  ],
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 120_000 };
