import {
  type BattleEvent,
  battleEventSchema,
  HEARTBEAT_MS,
} from "@workout-battle/core/rules";
import { backoffMs } from "./backoff";
import { TIMEOUT_MS } from "./http";

/** Two missed heartbeats, and some slack. */
export const SILENCE_MS = 2.5 * HEARTBEAT_MS;

/** The part of a WebSocket that the app uses. */
export interface Socket {
  addEventListener(
    type: "message",
    listener: (event: { data: unknown }) => void,
  ): void;
  addEventListener(
    type: "open" | "close" | "error",
    listener: () => void,
  ): void;
  close(): void;
}

export interface FeedOptions {
  open(): Socket;
  onEvent(event: BattleEvent): void;
  /** The first event of a connection has been delivered. */
  onConnected(): void;
  /** An attempt failed, or a connection dropped or fell silent. */
  onDropped(): void;
}

export interface Feed {
  isConnected(): boolean;
  /** Cuts short the wait before the next attempt. */
  retryNow(): void;
  close(): void;
}

export function socketUrl(serverUrl: string, battleId: string): string {
  return `${serverUrl.replace(/^http/, "ws")}/ws?battleId=${encodeURIComponent(battleId)}`;
}

/** Undefined for anything else, such as an event that a later release adds. */
function readEvent(data: unknown): BattleEvent | undefined {
  try {
    return battleEventSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** A battle's events, over a socket that is reopened until the feed is closed. */
export function openFeed(options: FeedOptions): Feed {
  let socket: Socket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let connected = false;
  let failures = 0;

  function after(delayMs: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function close(): void {
    const closing = socket;
    socket = null;
    connected = false;
    clearTimeout(timer);
    closing?.close();
  }

  function drop(): void {
    close();
    after(backoffMs(failures++), connect);
    options.onDropped();
  }

  function receive(data: unknown): void {
    const event = readEvent(data);
    if (!event) return;
    after(SILENCE_MS, drop);
    options.onEvent(event);
    if (connected) return;
    connected = true;
    failures = 0;
    options.onConnected();
  }

  function connect(): void {
    const opened = options.open();
    socket = opened;
    after(TIMEOUT_MS, drop);
    // Android ignores a close while the socket is still connecting, so one that
    // was given up is closed again when it opens or speaks.
    opened.addEventListener("open", () => {
      if (socket !== opened) opened.close();
    });
    opened.addEventListener("message", ({ data }) => {
      if (socket === opened) receive(data);
      else opened.close();
    });
    for (const ending of ["close", "error"] as const) {
      opened.addEventListener(ending, () => {
        if (socket === opened) drop();
      });
    }
  }

  connect();
  return {
    isConnected: () => connected,
    retryNow() {
      if (!socket) connect();
    },
    close,
  };
}
