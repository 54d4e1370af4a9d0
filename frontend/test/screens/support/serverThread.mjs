// The real backend, on a thread of its own, so that the tests' fake timers do not stop it.
import { workerData } from "node:worker_threads";
import { tsImport } from "tsx/esm/api";

const { port, answered } = workerData;
const backend = tsImport("../../../../backend/src/server.ts", import.meta.url);
let server;
let time;

async function restart() {
  await server?.close();
  const { startServer } = await backend;
  server = await startServer(
    { PORT: "0", DATABASE_URL: ":memory:", RATE_LIMITS: "off" },
    { now: () => time },
  );
}

async function send({ method, path, token, body }) {
  const response = await fetch(server.url + path, {
    method,
    body,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { "content-type": "application/json" }),
    },
  });
  return { status: response.status, text: await response.text() };
}

port.on("message", async ({ now, request }) => {
  time = now;
  const outcome = await (request ? send(request) : restart()).catch(
    (error) => ({ failure: error.stack }),
  );
  port.postMessage(outcome ?? {});
  Atomics.store(answered, 0, 1);
  Atomics.notify(answered, 0);
});
