import { once } from "node:events";
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import { type AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";
import { WebSocket } from "ws";

export interface Reply {
  status: number;
  body: string;
  type?: string;
}

export interface Call {
  /** Such as "POST /battles/<id>/sets". */
  line: string;
  body: string;
  /** Passes the request to the real server, as often as it is called. */
  forward(): Promise<Reply>;
}

/** What the network does with a request. Null cuts the connection. */
export type Weather = (call: Call) => Promise<Reply | null> | Reply | null;

const CLEAR: Weather = (call) => call.forward();
export const NO_SIGNAL: Weather = () => null;
export const NEVER_ANSWERS: Weather = () => new Promise(() => undefined);
export const LOSES_ANSWERS: Weather = (call) => call.forward().then(() => null);

export const SAVE = /^POST \/battles\/.*\/sets$/;
export const REPORT = /^POST \/battles\/.*\/synced/;
export const FETCH = /^GET \/battles\/[^/]+$/;

export function only(line: RegExp, weather: Weather): Weather {
  return (call) => (line.test(call.line) ? weather : CLEAR)(call);
}

/** A proxy between one phone and the test's own server. */
export class Link {
  weather = CLEAR;
  readonly calls: Call[] = [];
  private socketsPass = true;
  private readonly sockets = new Set<WebSocket>();
  private readonly proxy = createServer((request, response) => {
    this.carry(request, response).catch(() => response.destroy());
  });

  private constructor(private readonly serverUrl: string) {}

  static async to(serverUrl: string): Promise<Link> {
    const link = new Link(serverUrl);
    link.proxy.on("upgrade", (_request, socket) => socket.destroy());
    await once(link.proxy.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => {
      link.proxy.close();
      link.proxy.closeAllConnections();
    });
    return link;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.proxy.address() as AddressInfo).port}`;
  }

  callsTo(line: RegExp): Call[] {
    return this.calls.filter((call) => line.test(call.line));
  }

  cut(): void {
    this.weather = NO_SIGNAL;
    this.cutSockets();
  }

  cutSockets(): void {
    this.socketsPass = false;
    this.sockets.forEach((socket) => socket.terminate());
    this.sockets.clear();
  }

  mend(weather = CLEAR): void {
    this.weather = weather;
    this.socketsPass = true;
  }

  openSocket(url: string, token: string): WebSocket {
    const target = new URL(url);
    if (this.socketsPass) target.port = new URL(this.serverUrl).port;
    const socket = new WebSocket(target, {
      headers: { authorization: `Bearer ${token}` },
    });
    this.sockets.add(socket);
    return socket;
  }

  private async carry(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const { method, url, headers } = request;
    const body = await text(request);
    const forward = async (): Promise<Reply> => {
      const answer = await fetch(this.serverUrl + url, {
        method,
        body: body || undefined,
        headers: {
          ...(headers.authorization && {
            authorization: headers.authorization,
          }),
          ...(headers["content-type"] && {
            "content-type": headers["content-type"],
          }),
        },
      });
      return { status: answer.status, body: await answer.text() };
    };
    const call = { line: `${method} ${url}`, body, forward };
    this.calls.push(call);
    const reply = await this.weather(call);
    if (!reply) return void response.destroy();
    response
      .writeHead(reply.status, {
        "content-type": reply.type ?? "application/json",
      })
      .end(reply.body);
  }
}
