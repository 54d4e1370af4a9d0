import { z } from "zod";
import { battleSchema, participantSchema } from "./answers";

export const HEARTBEAT_MS = 10_000;
/** Browsers can't set a header on a socket, so they offer this subprotocol and then the token. */
export const BEARER_PROTOCOL = "bearer";

export const battleEventSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("leaderboard"),
    version: z.number(),
    leaderboard: z.array(participantSchema),
  }),
  z.object({
    type: z.literal("state"),
    version: z.number(),
    battle: battleSchema,
  }),
  z.object({
    type: z.literal("participant_joined"),
    version: z.number(),
    participant: participantSchema,
  }),
  z.object({ type: z.literal("heartbeat"), now: z.string() }),
]);
export type BattleEvent = z.infer<typeof battleEventSchema>;
