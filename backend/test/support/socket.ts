import { type BattleEvent, battleEventSchema } from "@workout-battle/core";
import { once } from "node:events";
import { onTestFinished, vi } from "vitest";
import { type ClientOptions, WebSocket } from "ws";
import { type Client } from "./client";

const PATIENCE = { timeout: 15_000, interval: 10 };

type EventOf<Type> = Extract<BattleEvent, { type: Type }>;

export interface Watch {
  socket: WebSocket;
  /** Everything heard so far, checked against the contract. */
  events: BattleEvent[];
  /** Gives the close code. */
  closed: Promise<number>;
  /** The first such event, heard already or yet to come. */
  heard<Type extends BattleEvent["type"]>(
    type: Type,
    matches?: (event: EventOf<Type>) => boolean,
  ): Promise<EventOf<Type>>;
}

/** Rejects with "Unexpected server response: <status>" if the upgrade is refused. */
export async function watch(
  { url, token = "" }: Client,
  battleId: string,
  {
    asBrowser = false,
    ...options
  }: ClientOptions & { asBrowser?: boolean } = {},
): Promise<Watch> {
  const address = `${url.replace("http", "ws")}/ws?battleId=${battleId}`;
  const socket = asBrowser
    ? new WebSocket(address, ["bearer", token], options)
    : new WebSocket(address, {
        ...options,
        headers: { authorization: `Bearer ${token}` },
      });
  const events: BattleEvent[] = [];
  socket.on("message", (data: Buffer) =>
    events.push(battleEventSchema.parse(JSON.parse(data.toString()))),
  );
  const closed = new Promise<number>((resolve) => socket.on("close", resolve));
  await once(socket, "open");
  onTestFinished(() => socket.terminate());

  return {
    socket,
    events,
    closed,
    heard: (type, matches = () => true) =>
      vi.waitUntil(
        () =>
          events
            .filter(
              (event): event is EventOf<typeof type> => event.type === type,
            )
            .find(matches),
        PATIENCE,
      ) as Promise<EventOf<typeof type>>,
  };
}
