import { type BattleEvent } from "@workout-battle/core";
import { type WebSocket } from "ws";

/** Unread bytes after which a socket is dropped; its app reconnects and refetches. */
const MAX_BACKLOG_BYTES = 256 * 1024;

export const CLOSE_CODES = { goingAway: 1001, policy: 1008 } as const;

export function encodeEvent(event: BattleEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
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

  /** Drops the socket if it did not answer the last ping. Browsers hide pings, hence the message too. */
  beat(heartbeat: Buffer): void {
    if (!this.answered) return this.socket.terminate();
    this.answered = false;
    this.socket.ping();
    this.send(heartbeat);
  }
}
