const { transformIgnorePatterns } = require("jest-expo/jest-preset");

/** Packages that ship only ES modules, beyond those that jest-expo compiles. */
const ALSO_COMPILED = ["uuid"];

function projectFor(platform) {
  const { transform, watchPlugins, setupFiles, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const SCRIPTS = "\\.[jt]sx?$";
  const [babel, babelOptions] = transform[SCRIPTS];
  return {
    ...preset,
    testMatch: ["<rootDir>/test/screens/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver",
    transform: {
      ...transform,
      [SCRIPTS]: [
        babel,
        {
          ...babelOptions,
          // As app.json has it, so that the tests run the code that ships.
          caller: { ...babelOptions.caller, supportsReactCompiler: true },
          plugins: ["dynamic-import-node"],
        },
      ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ALSO_COMPILED.join("|")}|`),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/src/$1",
      // Its own mocks replace modules under src/.
      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      "^react-native-gesture-handler/jest-utils$":
        "react-native-gesture-handler/src/jestUtils",
    },
    setupFiles: [...setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/test/screens/support/nativeModules.ts",
      "<rootDir>/test/screens/support/network.ts",
    ],
    fakeTimers: {
      enableGlobally: true,
      doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
    },
  };
}

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  // The first test of a file compiles React Native.
  testTimeout: 300_000,
};
