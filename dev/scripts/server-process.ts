import { spawn, spawnSync, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

const READY_LINE = "Outrider server is ready";

/** The server exited while starting, and has printed the cause itself. */
export class ServerExitError extends Error {}

/** The server's Python. Started directly, it receives the signals that Poetry would not pass on. */
function findServerPython(): string {
  const script = "import flask, sys; print(sys.executable)";
  const result = spawnSync("poetry", ["-P", "server", "run", "python", "-c", script], {
    encoding: "utf8",
  });
  if (result.status !== 0) {
    throw new Error("The server's packages are missing. Run: poetry -P server install");
  }
  return result.stdout.trim();
}

/** Starts `server/dev/stack.py`, and resolves once its API and worker answer. */
export function startServer(args: string[], onLine: (line: string) => void): Promise<ChildProcess> {
  const server = spawn(findServerPython(), ["-u", "-m", "dev.stack", ...args], {
    cwd: "server",
    stdio: ["ignore", "pipe", "inherit"],
  });
  process.once("exit", () => server.kill());

  return new Promise((resolve, reject) => {
    createInterface(server.stdout).on("line", (line) => {
      onLine(line);
      if (line.includes(READY_LINE)) resolve(server);
    });
    server.once("exit", (code) => reject(new ServerExitError(`Server exit code: ${code}`)));
  });
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, "exit");
}
