import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

/** Each package's folders from the top down. Imports run down, never back up. */
const LAYERS = {
  "backend/src": [
    "routes",
    "services",
    "security",
    "realtime",
    "repositories",
    "db",
    "model",
  ],
  "frontend/src": [
    "navigation",
    "components",
    "hooks",
    "format",
    "state",
    "billing",
    "api",
    "platform",
    "theme",
  ],
};

const layerZones = Object.entries(LAYERS).flatMap(([root, layers]) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
    message: `Imports run down the layers: ${layers.join(", ")}.`,
  })),
);

const packageZones = [
  { target: "core/src", from: ["backend", "frontend"] },
  { target: "backend/src", from: "frontend" },
  { target: "frontend/src", from: "backend" },
].map((zone) => ({ ...zone, message: "What both sides need goes in core." }));

const NOT_IN_HERMES = "Hermes, the phones' JavaScript engine, lacks this.";
const missingInHermes = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { property: "formatRange" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Iterator" },
  {
    object: "Intl",
    allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"],
  },
].map((entry) => ({ ...entry, message: NOT_IN_HERMES }));

const ITERATOR_HELPER =
  "CallExpression > MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]";

const BROWSER_GLOBALS = [
  "window",
  "document",
  "navigator",
  "location",
  "history",
  "localStorage",
  "crypto",
];

const NODE = { regex: "^node:", message: "This code runs on phones too." };
const CLIMBING = { regex: "^\\.\\./", message: "Import it as @/…" };
const REANIMATED = {
  regex: "[Rr]eanimated",
  allowTypeImports: true,
  message:
    "The web build leaves it out. Use it in a file under platform/ that has a .web twin.",
};
const REACT = {
  // zustand/vanilla is the store without React.
  regex: "^(?!zustand/vanilla)(react|expo|zustand)($|[-/])",
  message: "This layer is plain TypeScript; pass in what it needs.",
};

function forbidImports(files, ...patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

export default defineConfig(
  globalIgnores([
    "dist",
    "**/.expo",
    "frontend/{ios,android}",
    "**/test-results",
    "**/playwright-report",
  ]),
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    // Expo's config has already registered the plugin, so only the rules are taken.
    rules: Object.assign(
      {},
      ...typescript.configs.recommended.map(({ rules }) => rules),
      {
        // React Navigation learns the app's routes by declaration merging.
        "@typescript-eslint/no-namespace": [
          "error",
          { allowDeclarations: true },
        ],
        "@typescript-eslint/no-empty-object-type": [
          "error",
          { allowInterfaces: "with-single-extends" },
        ],
        "@typescript-eslint/no-unused-vars": [
          "error",
          { argsIgnorePattern: "^_", ignoreRestSiblings: true },
        ],
      },
    ),
  },
  {
    linterOptions: { noInlineConfig: true },
    // The layers' rule must follow the @/ alias.
    settings: { "import/resolver": { typescript: true } },
    rules: {
      // tsc checks these, and knows packages' `exports`.
      "import/no-unresolved": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [...layerZones, ...packageZones],
        },
      ],
    },
  },
  {
    files: ["core/src/**", "frontend/src/**"],
    rules: {
      "no-restricted-properties": ["error", ...missingInHermes],
      "no-restricted-syntax": [
        "error",
        { selector: ITERATOR_HELPER, message: NOT_IN_HERMES },
      ],
    },
  },
  {
    // tsc knows these everywhere, since one project holds the web's files too.
    files: ["frontend/src/**"],
    ignores: ["frontend/src/platform/**/{*.web,web*}.*"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...BROWSER_GLOBALS.map((name) => ({
          name,
          message: "Phones lack this. Use it in a .web file under platform/.",
        })),
      ],
    },
  },
  forbidImports(["frontend/src/**"], NODE, CLIMBING, REANIMATED),
  {
    ...forbidImports(["frontend/src/platform/**"], NODE, CLIMBING),
    ignores: ["**/*.web.*"],
  },
  forbidImports(["frontend/src/state/**"], NODE, CLIMBING, REACT),
  forbidImports(["frontend/src/state/hooks.ts"], NODE, CLIMBING),
  forbidImports(["core/src/**"], NODE, REACT),
  {
    // Playwright's fixtures call a function named `use`, which is no React hook.
    files: ["{e2e,bench,scripts,backend}/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
  {
    files: ["frontend/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
);
