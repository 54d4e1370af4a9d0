import {
  profileChangeSchema,
  progressQuerySchema,
  progressSchema,
  purchaseSchema,
  setListSchema,
  signOutSchema,
  userSchema,
} from "@workout-battle/core";
import {
  changeUser,
  deleteAccount,
  grantPremium,
  requireUser,
  signOut,
} from "../services/accounts";
import { type Context } from "../services/context";
import { readLastSets, readProgress } from "../services/progress";
import { type Api, noContent, refusals } from "./api";
import { clearKeyCookie } from "./keyCookie";

export function addAccountRoutes(api: Api, context: Context): void {
  const user = { 200: userSchema, ...refusals };
  const done = { 204: noContent, ...refusals };

  api.post(
    "/auth/sign-out",
    {
      schema: {
        summary: "End this session and close its sockets",
        body: signOutSchema.nullish(),
        response: done,
      },
    },
    async ({ caller, body }, reply) => {
      await signOut(context, caller, body ?? {});
      return reply.code(204).send();
    },
  );

  api.get(
    "/me",
    { schema: { summary: "The caller", response: user } },
    ({ caller }) => requireUser(context.db, caller.userId),
  );

  api.patch(
    "/me",
    {
      schema: {
        summary: "Change the name or the unit",
        body: profileChangeSchema,
        response: user,
      },
    },
    ({ caller, body }) => changeUser(context, caller.userId, body),
  );

  api.delete(
    "/me",
    { schema: { summary: "Delete the account and its sets", response: done } },
    async ({ caller }, reply) => {
      await deleteAccount(context, caller.userId);
      clearKeyCookie(reply);
      return reply.code(204).send();
    },
  );

  api.post(
    "/me/entitlement",
    {
      schema: {
        summary: "Report a purchase of premium",
        body: purchaseSchema,
        response: user,
      },
    },
    ({ caller }) => grantPremium(context, caller.userId),
  );

  api.get(
    "/progress",
    {
      schema: {
        summary:
          "The caller's best set and volume in each battle, the last to end first",
        querystring: progressQuerySchema,
        response: { 200: progressSchema, ...refusals },
      },
    },
    ({ caller, query }) =>
      readProgress(context, caller.userId, query.exerciseId),
  );

  api.get(
    "/progress/last-sets",
    {
      schema: {
        summary: "The caller's newest set of each exercise, newest first",
        response: { 200: setListSchema, ...refusals },
      },
    },
    async ({ caller }) => ({
      sets: await readLastSets(context, caller.userId),
    }),
  );
}
