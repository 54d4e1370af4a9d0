import websocket from "@fastify/websocket";
import Fastify, { type FastifyInstance, type FastifyRequest } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { ApiError } from "../errors";
import { encode } from "../model/json";
import { createAuthenticator } from "../security/sessions";
import { type Context } from "../services/context";
import { type Settings } from "../settings";
import { addAccountRoutes } from "./account";
import { type Api } from "./api";
import { addBattleRoutes, addInviteRoute } from "./battles";
import { answerBrokenHttp, answerFailure } from "./failures";
import { addGuards } from "./guards";
import { addSetRoutes } from "./sets";
import { addSignInRoutes } from "./signIn";
import { addSocketRoute, SOCKET_OPTIONS, tokenInProtocols } from "./socket";

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

function tokenOf(request: FastifyRequest): string | undefined {
  const bearer = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "");
  return bearer?.[1] ?? (request.ws ? tokenInProtocols(request) : undefined);
}

/** Many clients name JSON as the type even when they send no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      if (body === "") done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}

/** Fastify's request log stays off, so that no token or key can reach a log. */
export function createApp(settings: Settings): FastifyInstance {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Drops a client that has stopped reading its answer.
    connectionTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    return503OnClosing: false,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: (error, request, reply) => {
      // No hook runs for an unreadable address, so nothing else would close a refused upgrade.
      if (request.headers.upgrade)
        reply.raw.once("finish", () => request.socket.destroySoon());
      answerFailure(error, request, reply);
    },
    clientErrorHandler: answerBrokenHttp,
  });
  acceptEmptyJson(app);
  app.setValidatorCompiler(validatorCompiler);
  // Answers are not checked against their schemas here: the types and the tests do that.
  app.setSerializerCompiler(() => encode);
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(() => {
    throw new ApiError("not_found");
  });
  return app;
}

export async function addApi(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  const authenticate = createAuthenticator(context.db, context.clock);
  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    // The plugin's own handler would cut off the close frame that says what was wrong.
    errorHandler: (_error, socket) => socket.close(),
  });
  await addGuards(app, context.settings);
  app.decorateRequest("caller");

  await app.register(async (api: Api) => {
    api.addHook("onRequest", (_request, reply, done) => {
      void reply.header("cache-control", "no-store");
      done();
    });
    addSignInRoutes(api, context);
    addInviteRoute(api, context);

    await api.register((signedIn: Api, _options, done) => {
      signedIn.addHook("onRequest", async (request) => {
        request.caller = await authenticate(tokenOf(request));
      });
      addAccountRoutes(signedIn, context);
      addBattleRoutes(signedIn, context);
      addSetRoutes(signedIn, context);
      addSocketRoute(signedIn, context);
      done();
    });
  });
}
