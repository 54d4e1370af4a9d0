import { once } from "node:events";
import {
  createServer,
  type IncomingMessage,
  request,
  type ServerResponse,
} from "node:http";
import { type AddressInfo, connect, type Socket } from "node:net";
import type { Duplex } from "node:stream";

/**
 * - `up`: everything passes.
 * - `cut`: connections are dropped.
 * - `stalled`: connections are accepted and never answered.
 * - `answersLost`: requests arrive, and their answers don't.
 * - `loginPage`: a Wi-Fi's login page answers 200 to everything.
 */
export type Signal = "up" | "cut" | "stalled" | "answersLost" | "loginPage";

/** `api` lets the page's own files through, as if the app were installed. */
export type Spoiling = "api" | "everything";

const PAGE_FILES = /^\/($|\?|app\/|join\b|_expo\/|assets\/|[\w-]+\.\w+$)/;

/** A proxy between a phone and the server, which can spoil the signal. */
export class Link {
  /** The requests that met a bad signal, as "POST /battles". */
  readonly spoiled: string[] = [];
  /** The paths of the page's files that the server sent. */
  readonly filesSent: string[] = [];
  private signal: Signal = "up";
  private spoiling: Spoiling = "api";
  private readonly connections: Socket[] = [];
  private readonly target: URL;
  private readonly held = new Set<Duplex>();
  private readonly tunnels = new Set<Duplex>();
  private readonly server = createServer((incoming, outgoing) =>
    this.relayRequest(incoming, outgoing),
  )
    .on("upgrade", (incoming, socket) => this.relaySocket(incoming, socket))
    .on("connection", (socket) => this.connections.push(socket));

  private constructor(targetUrl: string) {
    this.target = new URL(targetUrl);
  }

  static async open(targetUrl: string): Promise<Link> {
    const link = new Link(targetUrl);
    await once(link.server.listen(0, "127.0.0.1"), "listening");
    return link;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  /** All that phones have been sent, headers and sockets included. */
  get bytesReceived(): number {
    return this.connections.reduce(
      (sum, { bytesWritten }) => sum + bytesWritten,
      0,
    );
  }

  set(signal: Signal, spoiling: Spoiling = "api"): void {
    this.signal = signal;
    this.spoiling = spoiling;
    for (const socket of this.held) socket.destroy();
    this.held.clear();
    if (signal === "up") return;
    for (const socket of this.tunnels) {
      if (signal === "stalled") this.held.add(socket.unpipe().pause());
      else socket.destroy();
    }
    this.tunnels.clear();
  }

  async close(): Promise<void> {
    this.set("cut");
    this.server.close().closeAllConnections();
    await once(this.server, "close");
  }

  private relayRequest(
    incoming: IncomingMessage,
    outgoing: ServerResponse,
  ): void {
    const { method, headers, socket, url: path = "/" } = incoming;
    const isFile = PAGE_FILES.test(path);
    const signal = isFile && this.spoiling === "api" ? "up" : this.signal;
    if (signal !== "up") this.spoiled.push(`${method} ${path}`);

    if (signal === "cut") socket.destroy();
    else if (signal === "stalled") this.held.add(socket);
    else if (signal === "loginPage") {
      outgoing.writeHead(200, { "content-type": "text/html" });
      outgoing.end("<h1>Welcome to the gym's Wi-Fi</h1>");
    } else {
      const onward = request(this.target, { method, path, headers });
      onward.on("error", () => socket.destroy());
      onward.on("response", (answer) => {
        if (signal === "answersLost") {
          answer.resume();
          socket.destroy();
        } else {
          if (isFile && answer.statusCode === 200) this.filesSent.push(path);
          outgoing.writeHead(answer.statusCode ?? 502, answer.headers);
          answer.pipe(outgoing);
        }
      });
      incoming.pipe(onward);
    }
  }

  private relaySocket({ url, headers }: IncomingMessage, near: Duplex): void {
    near.on("error", () => near.destroy());
    if (this.signal === "stalled") this.held.add(near);
    else if (this.signal !== "up") near.destroy();
    else {
      const far = connect(Number(this.target.port), this.target.hostname);
      const lines = Object.entries(headers).map((pair) => pair.join(": "));
      far.write([`GET ${url} HTTP/1.1`, ...lines, "", ""].join("\r\n"));
      far.on("error", () => near.destroy());
      near.on("close", () => far.destroy());
      near.pipe(far).pipe(near);
      this.tunnels.add(near).add(far);
    }
  }
}
