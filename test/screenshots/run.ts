/** `npm run capture:screenshots -- DIR [Playwright options]` */
import { spawnSync } from "node:child_process";
import path from "node:path";

const [directory, ...options] = process.argv.slice(2);
if (!directory) {
  console.error("Usage: npm run capture:screenshots -- DIR");
  process.exit(2);
}

const { status } = spawnSync("npx", ["playwright", "test", "-c", "test/screenshots", ...options], {
  env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(directory) },
  stdio: "inherit",
});
process.exit(status ?? 1);
