/** Exports the iOS and Android bundles, and fails when one holds development or test code. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "build/phone";
const FORBIDDEN_SOURCE = /^\/(dev|test|bench)\/|\/node_modules\/(leaflet|react-native-web)\//;

// The Hermes compiler has no build for Linux on Arm, and bytecode adds nothing to this check.
const exportOptions = ["--source-maps", "--no-bytecode", "--output-dir", OUTPUT_DIRECTORY];
execFileSync("npx", ["expo", "export", "-p", "ios", "-p", "android", ...exportOptions], {
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: "https://outrider.example.com" },
  stdio: ["ignore", "ignore", "inherit"],
});

for (const platform of ["ios", "android"]) {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const sources: string[] = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );

  assert.ok(sources.includes("/lib/device/location.ts"), `${platform} lacks the device adapters`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
