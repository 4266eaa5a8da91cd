import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { Server } from "socket.io";

import type { LiveSocket } from "@/lib/adapters";

import { openSocket } from "./socket";

const RETRY_MS = 20;

let server: Server;
let socket: LiveSocket;

beforeEach(async () => {
  server = new Server(createServer().listen(0, "127.0.0.1"));
  await once(server.httpServer, "listening");
});

afterEach(async () => {
  socket.close();
  await server.close();
});

async function connectSocket() {
  const { port } = server.httpServer.address() as AddressInfo;
  socket = openSocket(`http://127.0.0.1:${port}`, "secret", RETRY_MS);
  await new Promise((resolve) => socket.on("connect", resolve));
}

test("authenticates with the token, over WebSocket", async () => {
  await connectSocket();

  const [connection] = server.sockets.sockets.values();
  expect(connection?.handshake).toMatchObject({
    auth: { token: "secret" },
    query: { transport: "websocket" },
  });
});

test("connects again after the server has refused it", async () => {
  let attemptCount = 0;
  server.use((_connection, next) =>
    next(++attemptCount === 1 ? new Error("No database") : undefined),
  );

  await connectSocket();

  expect(attemptCount).toBe(2);
});

test("rejects an event that is not acknowledged in time", async () => {
  await connectSocket();

  await expect(socket.emitWithAck("trip:position", {}, 10)).rejects.toThrow("timed out");
});
