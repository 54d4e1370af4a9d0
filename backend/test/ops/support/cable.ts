import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { onTestFinished } from "vitest";

type CableState = "working" | "cut" | "stalled";

export interface Cable {
  /** The same database, reached through this cable. */
  url: string;
  /** Any change breaks the open connections, except a stall, which leaves them open and silent. */
  set(state: CableState): void;
}

/** A TCP relay to the test's database that can fail as a network does. */
export async function cableTo(databaseUrl: string): Promise<Cable> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let state: CableState = "working";

  function relay(from: Socket, to: Socket): void {
    sockets.add(from);
    from.on("data", (chunk) => state === "working" && to.write(chunk));
    from.on("error", () => from.destroy());
    from.on("close", () => {
      sockets.delete(from);
      to.destroy();
    });
  }

  const server = createServer({ noDelay: true }, (near) => {
    if (state === "cut") return void near.destroy();
    const far = connect({ ...target, noDelay: true });
    relay(near, far);
    relay(far, near);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  function set(next: CableState): void {
    state = next;
    if (next !== "stalled") sockets.forEach((socket) => socket.destroy());
  }

  onTestFinished(() => {
    set("cut");
    server.close();
  });
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: url.href, set };
}
