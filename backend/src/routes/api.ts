import { errorSchema, idSchema } from "@workout-battle/core";
import {
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from "fastify";
import { type ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import { type Caller } from "../security/sessions";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every route that needs a session. */
    caller: Caller;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const idParams = z.object({ id: idSchema });
export const noContent = z.undefined();
export const refusals = { default: errorSchema };
