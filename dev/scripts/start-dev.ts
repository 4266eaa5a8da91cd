/** `npm run dev`: the server's processes, and Metro with the dev entry. */
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";

import { ServerExitError, startServer, stopProcess } from "./server-process";

const METRO_PORT = "8081";

async function runDevStack(): Promise<void> {
  // Exiting stops the server, also when the signal comes while it is still starting.
  let stop = (): void => process.exit(0);
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stop());

  execFileSync("npm", ["run", "--silent", "build:pages"], { stdio: "inherit" });
  const server = await startServer(process.argv.slice(2), console.log);
  const metro = spawn("expo", ["start", "dev", "--port", METRO_PORT], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", BROWSER: "none" },
    stdio: ["ignore", "inherit", "inherit"],
  });
  console.log(`App and simulator: http://localhost:${METRO_PORT}`);

  const stopRequest = new Promise<void>((resolve) => (stop = resolve));
  const [exitCode] =
    (await Promise.race([stopRequest, once(server, "exit"), once(metro, "exit")])) ?? [];
  await Promise.all([server, metro].map(stopProcess));
  process.exit(exitCode ?? 0);
}

runDevStack().catch((error: Error) => {
  if (!(error instanceof ServerExitError)) console.error(error.message);
  process.exit(1);
});
