import {
  battleDetailSchema,
  battlePageSchema,
  battlePlanSchema,
  codeSchema,
  idSchema,
  inviteSchema,
  joinSchema,
  newBattleSchema,
  standingsSchema,
} from "@workout-battle/core";
import { z } from "zod";
import { ApiError } from "../errors";
import { type Context } from "../services/context";
import { changePlan, createBattle } from "../services/plans";
import { listBattles, readBattleDetail } from "../services/reading";
import { reportSynced } from "../services/reports";
import { actOnBattle, cancelBattle, startBattle } from "../services/running";
import { freeSeatOf, joinBattle, readInvite } from "../services/seats";
import { type Api, idParams, noContent, refusals } from "./api";
import { sendWithSets } from "./setList";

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
    ({ caller, ip, body }) =>
      joinBattle(context, {
        userId: caller.userId,
        address: ip,
        code: body.code,
      }),
  );

  api.get(
    "/battles",
    {
      schema: {
        summary:
          "The caller's battles: live ones, lobbies by start, then ended ones, newest first",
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
    async ({ caller, params }, reply) => {
      const detail = await readBattleDetail(context, caller.userId, params.id);
      await sendWithSets(reply, detail.standings, detail.setsJson);
    },
  );

  api.patch(
    "/battles/:id",
    {
      schema: {
        summary: "Replace a lobby's plan (host only)",
        params: idParams,
        body: battlePlanSchema,
        response: standings,
      },
    },
    ({ caller, params, body }) =>
      actOnBattle(context, caller.userId, params.id, changePlan(body)),
  );

  api.delete(
    "/battles/:id/participants/:userId",
    {
      schema: {
        summary: "Leave, or as the host remove someone who has no sets",
        params: idParams.extend({ userId: idSchema }),
        response: { 204: noContent, ...refusals },
      },
    },
    async ({ caller, params }, reply) => {
      await actOnBattle(
        context,
        caller.userId,
        params.id,
        freeSeatOf(params.userId),
      );
      return reply.code(204).send();
    },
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
        summary:
          "Report, after the end, that this device has no sets left to send",
        params: idParams,
        response: standings,
      },
    },
    ({ caller, params }) =>
      actOnBattle(context, caller.userId, params.id, reportSynced(caller)),
  );
}

export function addInviteRoute(api: Api, context: Context): void {
  api.get(
    "/invites/:code",
    {
      schema: {
        summary: "What a code invites to",
        security: [],
        params: z.object({ code: z.string() }),
        response: { 200: inviteSchema, ...refusals },
      },
    },
    ({ ip, params }) => {
      const code = codeSchema.safeParse(params.code).data;
      if (!code) throw new ApiError("code_not_found");
      return readInvite(context, ip, code);
    },
  );
}
