import { type ErrorAnswer } from "@workout-battle/core";
import {
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
} from "fastify";
import { STATUS_CODES } from "node:http";
import { type Socket } from "node:net";
import { isOutage } from "../db/failures";
import { ApiError, codeOf, logFailure } from "../errors";

const OUTAGE_LOG_EVERY_MS = 10_000;
const UNREADABLE = "The request could not be read.";
const NOT_A_JSON_OBJECT = "The body must be a JSON object.";

/** Our words for the refusals that Fastify and its plugins make. */
const PLUGIN_REASONS: Record<number, string> = {
  413: "The request is too large. The limit is 16 kB.",
  415: "Send the body as application/json.",
};

let outageLoggedAt = -Infinity;

export function notFound(): ApiError {
  return new ApiError(404, "Not found");
}

export function tooManyRequests(): ApiError {
  return new ApiError(429, "Too many requests. Try again in a minute.");
}

function invalidInput({
  validation,
  validationContext,
}: FastifyError): ApiError {
  // A path with a malformed id names nothing.
  if (validationContext === "params") return notFound();
  const [issue] = validation ?? [];
  const field = issue?.instancePath.split("/")[1];
  return field
    ? new ApiError(400, issue?.message ?? UNREADABLE, field)
    : new ApiError(400, NOT_A_JSON_OBJECT);
}

function outage(error: Error): ApiError {
  if (performance.now() - outageLoggedAt > OUTAGE_LOG_EVERY_MS) {
    outageLoggedAt = performance.now();
    console.error(`The database is unavailable: ${error.message}`);
  }
  return new ApiError(
    503,
    "The server can't reach its database. Try again in a moment.",
  );
}

function asApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return invalidInput(error);
  if (isOutage(error)) return outage(error);
  if (error.code === "FST_ERR_CTP_INVALID_JSON_BODY")
    return new ApiError(400, NOT_A_JSON_OBJECT);
  const { statusCode = 500 } = error;
  if (statusCode < 500)
    return new ApiError(statusCode, PLUGIN_REASONS[statusCode] ?? UNREADABLE);
  // The route's pattern, never the request's own text.
  logFailure(`${request.method} ${request.routeOptions.url}`, error);
  return new ApiError(500, "Something went wrong on the server.");
}

/** Gives every failure the one error shape. */
export function answerFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, message, field } = asApiError(error, request);
  const answer: ErrorAnswer = { reason: message, field };
  void reply.code(status).send(answer);
}

/** The same shape for bytes that never became a request. */
export function answerBrokenHttp(error: Error, socket: Socket): void {
  if (socket.writable) {
    const status =
      { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 }[
        codeOf(error)
      ] ?? 400;
    const body = JSON.stringify({ reason: UNREADABLE });
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json\r\n` +
        `Content-Length: ${body.length}\r\nConnection: close\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
