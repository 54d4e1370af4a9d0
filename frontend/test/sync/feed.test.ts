import { HEARTBEAT_MS } from "@workout-battle/core";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { TIMEOUT_MS } from "@/api/http";
import { type Feed, openFeed, SILENCE_MS, type Socket } from "@/api/socket";

const HEARTBEAT = JSON.stringify({
  type: "heartbeat",
  now: "2027-03-01T18:00:00.000Z",
});

/** A socket that says only what the test makes it say, and never closes by itself. */
class QuietSocket implements Socket {
  isClosed = false;
  private readonly listeners = new Map<
    string,
    (event: { data: unknown }) => void
  >();

  addEventListener(
    type: string,
    listener: (event: { data: unknown }) => void,
  ): void {
    this.listeners.set(type, listener);
  }

  emit(type: string, data?: string): void {
    this.listeners.get(type)?.({ data });
  }

  close(): void {
    this.isClosed = true;
  }
}

let sockets: QuietSocket[];
let heard: string[];
let feed: Feed;

beforeEach(() => {
  vi.useFakeTimers();
  sockets = [];
  heard = [];
  feed = openFeed({
    open() {
      const socket = new QuietSocket();
      sockets.push(socket);
      return socket;
    },
    onEvent: () => undefined,
    onConnected: () => heard.push("connected"),
    onDropped: () => heard.push("dropped"),
  });
});

afterEach(() => {
  vi.useRealTimers();
});

test("heartbeats keep a socket, and silence replaces it", () => {
  for (let beat = 0; beat < 5; beat++) {
    sockets[0]?.emit("message", HEARTBEAT);
    vi.advanceTimersByTime(HEARTBEAT_MS);
  }
  expect(heard).toEqual(["connected"]);

  vi.advanceTimersByTime(SILENCE_MS - HEARTBEAT_MS);
  vi.advanceTimersToNextTimer();
  expect(heard).toEqual(["connected", "dropped"]);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("a socket that opens but says nothing of ours is given up", () => {
  sockets[0]?.emit("message", "<html>");
  sockets[0]?.emit("message", '{"type":"something_new"}');
  vi.advanceTimersByTime(TIMEOUT_MS);
  expect(heard).toEqual(["dropped"]);
});

test("the wait between attempts grows to at most 10 s, and can be cut short", () => {
  const waits = Array.from({ length: 10 }, () => {
    const droppedAt = Date.now();
    sockets.at(-1)?.emit("error");
    sockets.at(-1)?.emit("close");
    vi.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
  });
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(waits.at(-1)).toBeGreaterThanOrEqual(5000);
  expect(Math.max(...waits)).toBeLessThanOrEqual(10_000);

  sockets.at(-1)?.emit("close");
  feed.retryNow();
  expect(sockets).toHaveLength(12);
});

test("a closed feed stays closed", () => {
  feed.close();
  sockets[0]?.emit("close");
  vi.runAllTimers();
  expect([sockets.length, heard]).toEqual([1, []]);
});

test.each(["open", "message"])(
  "a socket that was given up while connecting is closed at its %s event, as Android ignores the first close",
  (type) => {
    const [socket] = sockets;
    feed.close();
    socket!.isClosed = false;
    socket!.emit(type, HEARTBEAT);
    expect([socket!.isClosed, heard]).toEqual([true, []]);
  },
);
