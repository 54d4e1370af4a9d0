import { type BattleEvent } from "@workout-battle/core";
import { type WebSocket } from "ws";
import { encode } from "../model/json";

/** Unread bytes after which a socket is dropped; its app reconnects and refetches. */
const MAX_BACKLOG_BYTES = 256 * 1024;

export const CLOSE_CODES = { goingAway: 1001, policy: 1008 } as const;

export function encodeEvent(event: BattleEvent): Buffer {
  return Buffer.from(encode(event));
}

/** One participant's open socket. */
export class Watcher {
  private answered = true;

  constructor(
    readonly socket: WebSocket,
    readonly userId: string,
    readonly tokenHash: string,
  ) {
    socket.on("pong", () => (this.answered = true));
  }

  send(message: Buffer): void {
    if (this.socket.bufferedAmount > MAX_BACKLOG_BYTES) this.socket.terminate();
    else this.socket.send(message, { binary: false });
  }

  /** Drops the socket if it did not answer the last ping. A web page can't see pings, so it gets a message too. */
  beat(heartbeat: Buffer): void {
    if (!this.answered) return this.socket.terminate();
    this.answered = false;
    this.socket.ping();
    this.send(heartbeat);
  }
}
