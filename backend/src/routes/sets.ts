import {
  deleteSetQuerySchema,
  idSchema,
  newSetSchema,
  savedSetSchema,
  setListSchema,
  standingsSchema,
} from "@workout-battle/core";
import { z } from "zod";
import { type Context } from "../services/context";
import { createSetLogger } from "../services/logging";
import { readSetsJson } from "../services/reading";
import { deleteSet } from "../services/revising";
import { type Api, idParams, refusals } from "./api";
import { sendWithSets } from "./setList";

const ownerQuery = z.object({
  userId: idSchema.optional().describe("The caller, if left out"),
});

export function addSetRoutes(api: Api, context: Context): void {
  const logSet = createSetLogger(context);

  api.post(
    "/battles/:id/sets",
    {
      schema: {
        summary: "Log or correct a set; a repeat answers 200",
        params: idParams,
        body: newSetSchema,
        response: { 200: savedSetSchema, 201: savedSetSchema, ...refusals },
      },
    },
    async ({ caller, params, body }, reply) => {
      const { created, answer } = await logSet({
        caller,
        battleId: params.id,
        set: body,
      });
      return reply.code(created ? 201 : 200).send(answer);
    },
  );

  api.get(
    "/battles/:id/sets",
    {
      schema: {
        summary: "One participant's sets, oldest first",
        params: idParams,
        querystring: ownerQuery,
        response: { 200: setListSchema, ...refusals },
      },
    },
    async ({ caller, params, query }, reply) => {
      const ownerId = query.userId ?? caller.userId;
      await sendWithSets(
        reply,
        {},
        await readSetsJson(context, caller.userId, params.id, ownerId),
      );
    },
  );

  api.delete(
    "/sets/:id",
    {
      schema: {
        summary: "Delete one of the caller's sets",
        params: idParams,
        querystring: deleteSetQuerySchema,
        response: { 200: standingsSchema, ...refusals },
      },
    },
    ({ caller, params, query }) =>
      deleteSet(context, caller, params.id, query.deletedAt),
  );
}
