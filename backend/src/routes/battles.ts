import {
  battleDetailSchema,
  battlePageSchema,
  joinSchema,
  newBattleSchema,
  standingsSchema,
  syncedQuerySchema,
} from "@workout-battle/core";
import { z } from "zod";
import { type Context } from "../services/context";
import { createBattle } from "../services/creating";
import { joinBattle } from "../services/joining";
import { listBattles, readBattleDetail } from "../services/reading";
import {
  actOnBattle,
  cancelBattle,
  reportSynced,
  startBattle,
} from "../services/running";
import { type Api, idParams, refusals } from "./api";

const pageQuery = z.object({
  cursor: z
    .string("Send one cursor.")
    .optional()
    .describe("From the page before"),
});

const ACTIONS = [
  { path: "start", summary: "Start now (host only)", action: startBattle },
  {
    path: "cancel",
    summary: "Cancel the battle (host only)",
    action: cancelBattle,
  },
];

export function addBattleRoutes(api: Api, context: Context): void {
  const standings = { 200: standingsSchema, ...refusals };

  api.post(
    "/battles",
    {
      schema: {
        summary: "Create a battle; a repeat answers 200",
        body: newBattleSchema,
        response: { ...standings, 201: standingsSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const { created, answer } = await createBattle(
        context,
        caller.userId,
        body,
      );
      return reply.code(created ? 201 : 200).send(answer);
    },
  );

  api.post(
    "/battles/join",
    {
      schema: {
        summary: "Join by code",
        body: joinSchema,
        response: standings,
      },
    },
    ({ caller, body }) => joinBattle(context, caller.userId, body.code),
  );

  api.get(
    "/battles",
    {
      schema: {
        summary:
          "The caller's battles: live ones, lobbies, then ended ones, each newest first",
        querystring: pageQuery,
        response: { 200: battlePageSchema, ...refusals },
      },
    },
    ({ caller, query }) => listBattles(context, caller.userId, query.cursor),
  );

  api.get(
    "/battles/:id",
    {
      schema: {
        summary: "The standings, with the caller's sets",
        params: idParams,
        response: { 200: battleDetailSchema, ...refusals },
      },
    },
    ({ caller, params }) => readBattleDetail(context, caller.userId, params.id),
  );

  for (const { path, summary, action } of ACTIONS) {
    api.post(
      `/battles/:id/${path}`,
      { schema: { summary, params: idParams, response: standings } },
      ({ caller, params }) =>
        actOnBattle(context, caller.userId, params.id, action),
    );
  }

  api.post(
    "/battles/:id/synced",
    {
      schema: {
        summary: "Report, after the end, that no sets are left to send",
        params: idParams,
        querystring: syncedQuerySchema,
        response: standings,
      },
    },
    ({ caller, params, query }) => {
      const report = reportSynced(caller, query.idle === "true");
      return actOnBattle(context, caller.userId, params.id, report);
    },
  );
}
