import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import serveHandler from "serve-handler";

import { startServer, stopProcess } from "@/dev/scripts/server-process";

import { OPERATOR_EMAILS } from "./operators";

const WEB_DIRECTORY = "build/web";

async function listenOnFreePort(listener?: RequestListener) {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  return { server, port: (server.address() as AddressInfo).port };
}

/** A development bundle, because React reports its warnings only there. */
function exportDevEntry() {
  const options = ["--platform=web", "--dev", "--no-minify", `--output-dir=${WEB_DIRECTORY}`];
  execFileSync("npx", ["expo", "export", ...options, "dev"], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/**
 * Starts the dev entry and the real server, with a temporary database and free ports, unless
 * TEST_APP_URL, TEST_API_URL and TEST_MAIL_URL name a stack that is already running.
 */
export default async function startStack() {
  if (process.env.TEST_API_URL) return;

  execFileSync("npm", ["run", "--silent", "build:pages"], { stdio: "inherit" });
  exportDevEntry();
  const app = await listenOnFreePort((request, response) =>
    serveHandler(request, response, {
      public: `dev/${WEB_DIRECTORY}`,
      rewrites: [{ source: "**", destination: "/index.html" }],
    }),
  );
  const [api, mail] = await Promise.all([listenOnFreePort(), listenOnFreePort()]);
  await Promise.all([api, mail].map(({ server }) => once(server.close(), "close")));

  process.env.TEST_APP_URL = `http://localhost:${app.port}`;
  process.env.TEST_API_URL = `http://localhost:${api.port}`;
  process.env.TEST_MAIL_URL = `http://localhost:${mail.port}`;
  const server = await startServer(
    [
      "--temporary",
      "--relax-rate-limits",
      "--smtp-port=0",
      `--port=${api.port}`,
      `--mail-port=${mail.port}`,
      `--origin=${process.env.TEST_APP_URL}`,
      ...OPERATOR_EMAILS.map((email) => `--operator=${email}`),
    ],
    () => {},
  );

  return async () => {
    app.server.close();
    await stopProcess(server);
  };
}
