import { readdirSync } from "node:fs";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import { FOLDER_ORDER, WIRING } from "./folder-order.mjs";

const TESTS = ["**/*.test.*", "**/testing/**"];

/** Imports point one way: the app and the server import the domain, and the domain imports neither. */
const forbidImports = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});

const folderZones = Object.entries(FOLDER_ORDER).flatMap(([root, names]) => {
  const order = names.split(/\s+/);
  const stray = readdirSync(new URL(root, import.meta.url), { withFileTypes: true }).find(
    (entry) => entry.isDirectory() && !order.includes(entry.name),
  );
  if (stray) throw new Error(`Give ${root}/${stray.name} its place in folder-order.mjs.`);
  const { files = [], usedBy = [] } = WIRING[root] ?? {};
  return order.slice(0, -1).map((folder, place) => ({
    target: `${root}/${folder}`,
    from: [...order.slice(place + 1), ...(usedBy.includes(folder) ? [] : files)].map(
      (name) => `${root}/${name}`,
    ),
    message: "A folder imports only those before it in folder-order.mjs.",
  }));
});

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "mobile/android/", "mobile/ios/", "test-results/"]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: {
      "import/resolver": {
        typescript: { project: ["tsconfig.json", "mobile/tsconfig.json"], noWarnOnMultipleProjects: true },
      },
    },
    rules: {
      // The compiler checks these, and knows each package's types better.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", varsIgnorePattern: "^_$", ignoreRestSiblings: true },
      ],
    },
  },
  { files: TESTS, rules: { "@typescript-eslint/no-require-imports": "off" } },
  { files: ["server/**", "system/**", "e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  {
    files: ["{domain,server,mobile}/src/**"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: folderZones }],
    },
  },
  forbidImports(
    ["domain/**"],
    ["**/server/**", "**/mobile/**", "@flag-league/*", "@/*", "node:*", "react*", "expo*"],
    "The domain is pure: no I/O, no React, and nothing of the app or the server.",
  ),
  forbidImports(
    ["server/**"],
    ["**/mobile/**", "@flag-league/mobile", "@/*"],
    "Share it through the domain.",
  ),
  forbidImports(
    ["mobile/src/**", "mobile/app/**"],
    ["**/server/**", "@flag-league/server", "node:*"],
    "Share it through the domain.",
  ),
  {
    files: ["mobile/{src,app}/**/*.{ts,tsx}"],
    ignores: [...TESTS, "mobile/src/components/ui/Touchable.tsx"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Pressable", "TouchableOpacity", "TouchableHighlight", "TouchableWithoutFeedback"],
          message: "Use Touchable, which drops the second half of a double tap.",
          allowTypeImports: true,
        },
      ],
    },
  },
]);
