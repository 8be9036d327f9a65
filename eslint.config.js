const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

// Each layer imports only from the layers after it.
const APP_LAYERS = ["navigation", "screens", "components", "hooks", "stores", "lib"].map((name) => `src/${name}`);
const PRODUCTION_CODE = ["index.js", "App.js", "app.config.js", "src", "domain", "functions", "plugins"];

const RESTRICTED_IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1) })),
  { target: ["src/platform", "src/styles"], from: APP_LAYERS.filter((layer) => layer !== "src/lib") },
  { target: ["App.js", ...APP_LAYERS], from: "src/platform", message: "Entry points hand the adapters to App." },
  { target: ["index.js", "App.js", "src", "domain"], from: "functions" },
  { target: ["functions", "domain"], from: "src" },
  { target: PRODUCTION_CODE, from: ["dev", "tests", "benchmarks"], message: "Production code ships without it." },
];

const FULL_TIME_ZONE_DATA_IMPORT = {
  name: "moment-timezone",
  message: "Import domain/moment.js. This entry adds 0.7 MB of time zone data to the app.",
};

module.exports = defineConfig([
  globalIgnores(["**/.expo", "android", "ios", "dist", "functions/lib", ".dev-data"]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: RESTRICTED_IMPORT_ZONES }],
      // These parse every imported package, and misread those that have both default and named exports.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "prefer-const": "error",
    },
  },
  {
    files: ["index.js", "App.js", "src/**"],
    rules: {
      "no-restricted-globals": ["error", { name: "__DEV__", message: "Development code belongs in dev/." }],
      "no-restricted-imports": ["error", { paths: [FULL_TIME_ZONE_DATA_IMPORT] }],
    },
  },
  {
    files: ["domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: [FULL_TIME_ZONE_DATA_IMPORT], patterns: ["react", "react-*", "expo*", "firebase*"] },
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Take the time as a parameter." },
      ],
    },
  },
  {
    files: ["*.config.js", "{benchmarks,dev,functions,plugins,tests}/**"],
    languageOptions: { globals: globals.node },
    // These protect Metro's inlining of variables, which Node does not need.
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
  {
    files: ["tests/**"],
    extends: [jestPlugin.configs["flat/recommended"]],
    rules: { "jest/expect-expect": ["error", { assertFunctionNames: ["expect*", "assert*", "**.assert"] }] },
  },
  {
    files: ["tests/support/**"],
    rules: { "jest/no-standalone-expect": "off" },
  },
]);
