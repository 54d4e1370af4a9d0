import { type WebsocketPluginOptions } from "@fastify/websocket";
import { BEARER_PROTOCOL, idSchema, REASONS } from "@workout-battle/core";
import { type FastifyRequest } from "fastify";
import { z } from "zod";
import { ApiError } from "../errors";
import { type BattleRecord } from "../model/battle";
import { CLOSE_CODES, Watcher } from "../realtime/watcher";
import { type Context } from "../services/context";
import { readOwnBattle } from "../services/reading";
import { catchUpSockets } from "../services/sockets";
import { inBackground } from "../services/upkeep";
import { type Api } from "./api";

export const SOCKET_OPTIONS: WebsocketPluginOptions["options"] = {
  // Apps never send on the socket.
  maxPayload: 1024,
  handleProtocols: (offered) => offered.has(BEARER_PROTOCOL) && BEARER_PROTOCOL,
};

/** Browsers can't set a header on a socket, so they offer the token as a second subprotocol. */
export function tokenInProtocols({
  headers,
}: FastifyRequest): string | undefined {
  const [first, token] =
    headers["sec-websocket-protocol"]?.split(/\s*,\s*/) ?? [];
  return first === BEARER_PROTOCOL ? token : undefined;
}

export function addSocketRoute(api: Api, context: Context): void {
  const { rooms } = context;
  const admitted = new WeakMap<object, BattleRecord>();

  api.route({
    method: "GET",
    url: "/ws",
    schema: { hide: true, querystring: z.object({ battleId: idSchema }) },
    preHandler: async ({ caller, query, raw }) => {
      admitted.set(
        raw,
        await readOwnBattle(context, caller.userId, query.battleId),
      );
      if (!rooms.hasRoomFor(caller.userId))
        throw new ApiError("too_many_sockets");
    },
    handler: () => {
      throw new ApiError("socket_required");
    },
    wsHandler: (socket, { caller, raw }) => {
      const battle = admitted.get(raw);
      admitted.delete(raw);
      // Asked again, since several handshakes can pass the first check together.
      if (!battle || !rooms.hasRoomFor(caller.userId))
        return socket.close(CLOSE_CODES.policy, REASONS.too_many_sockets);
      rooms.enter(battle, new Watcher(socket, caller.userId, caller.tokenHash));
      // The battle may have changed between the check and the upgrade.
      void inBackground(
        "Opening a socket",
        catchUpSockets(context, [battle.id]),
      );
    },
  });
}
