const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");

const PRODUCT_PATHS = ["./app", "./components", "./features", "./lib", "./modules", "./App.tsx"];

module.exports = defineConfig([
  globalIgnores([
    "**/build",
    "dist",
    "**/.expo",
    "server/{.venv,var,outrider}",
    "lib/api/schema.ts",
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/*.test.{ts,tsx}", "test/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: [...PRODUCT_PATHS, "./index.tsx"], from: ["./dev", "./test", "./bench"] },
            { target: "./features", from: "./app" },
            { target: "./components", from: ["./app", "./features"] },
            { target: "./lib", from: ["./app", "./features", "./components"] },
            {
              target: [
                "./app",
                "./components",
                "./features",
                "./App.tsx",
                "./lib/!(device)/**",
                "./lib/*.{ts,tsx}",
              ],
              from: "./lib/device",
              message: "Only entry points import lib/device. Use the injected adapters.",
            },
          ],
        },
      ],
    },
  },
]);
