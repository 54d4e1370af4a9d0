import { HEARTBEAT_MS } from "@workout-battle/core";
import { type FastifyInstance } from "fastify";
import { type AddressInfo, isIPv6 } from "node:net";
import { codeOf, messageOf, StartupError } from "./errors";
import { addApi, createApp } from "./routes/app";
import { addWebApp } from "./routes/webApp";
import { closeContext, openContext } from "./services/open";
import { startUpkeep } from "./services/upkeep";
import { type Environment, readSettings, type Settings } from "./settings";

const SOCKET_GRACE_MS = 1000;
const REQUEST_GRACE_MS = 8000;
const IDLE_CHECK_MS = 25;

/** A browser can't open an address that means "all interfaces", so its loopback address is shown. */
export const LOOPBACK_FOR: Record<string, string> = {
  "0.0.0.0": "127.0.0.1",
  "::": "::1",
};

export interface ServerOptions {
  /** The server's only clock. */
  now?: () => number;
  /** The web build. Without it, only the API is served. */
  webDir?: string;
  heartbeatMs?: number;
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

async function listen(
  app: FastifyInstance,
  { HOST, PORT }: Settings,
): Promise<string> {
  await app.listen({ host: HOST, port: PORT }).catch((error: unknown) => {
    throw new StartupError(
      codeOf(error) === "EADDRINUSE"
        ? `Port ${PORT} is already in use. Stop what is using it, or set PORT to another.`
        : `Can't listen on HOST ${HOST}, PORT ${PORT}: ${messageOf(error)}`,
    );
  });
  const host = LOOPBACK_FOR[HOST] ?? HOST;
  const { port } = app.server.address() as AddressInfo;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Finishes the requests under way, and cuts off clients that take too long. */
async function drain(app: FastifyInstance): Promise<void> {
  const timers = [
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS),
    setInterval(
      () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
      SOCKET_GRACE_MS,
    ),
    setTimeout(() => app.server.closeAllConnections(), REQUEST_GRACE_MS),
  ];
  await app.close();
  timers.forEach(clearTimeout);
}

export async function startServer(
  env: Environment,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const {
    now = () => Date.now(),
    webDir,
    heartbeatMs = HEARTBEAT_MS,
  } = options;
  const settings = readSettings(env);
  const app = createApp(settings);
  const context = await openContext(settings, now);
  const stopUpkeep = startUpkeep(context, heartbeatMs);

  async function stop(): Promise<void> {
    context.rooms.closeAll();
    await Promise.all([drain(app), stopUpkeep()]);
    await closeContext(context);
  }

  try {
    await addApi(app, context);
    if (webDir) await addWebApp(app, webDir);
    let stopping: Promise<void> | undefined;
    return {
      url: await listen(app, settings),
      close: () => (stopping ??= stop()),
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
