import { type ErrorAnswer, type ErrorCode } from "@workout-battle/core";
import {
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
} from "fastify";
import { STATUS_CODES } from "node:http";
import { type Socket } from "node:net";
import { isDiskFailure, isOutage } from "../db/failures";
import { ApiError, codeOf, invalidField, logFailure } from "../errors";

const OUTAGE_LOG_EVERY_MS = 10_000;

/** Our codes for the refusals that Fastify and its plugins make, by their status. */
const PLUGIN_CODES: Record<number, ErrorCode> = {
  403: "not_found",
  404: "not_found",
  413: "request_too_large",
  415: "json_required",
};
/** The same for Node's HTTP parser, by its own code. */
const PARSER_CODES: Record<string, ErrorCode> = {
  HPE_HEADER_OVERFLOW: "headers_too_large",
  ERR_HTTP_REQUEST_TIMEOUT: "request_timed_out",
};

const outagesLoggedAt = new Map<ErrorCode, number>();

function notAJsonObject(): ApiError {
  return new ApiError("invalid_request", {
    reason: "The body must be a JSON object.",
  });
}

function invalidInput({
  validation,
  validationContext,
}: FastifyError): ApiError {
  // A path with a malformed id names nothing.
  if (validationContext === "params") return new ApiError("not_found");
  const [issue] = validation ?? [];
  const field = issue?.instancePath.split("/")[1];
  return field && issue?.message
    ? invalidField(field, issue.message)
    : notAJsonObject();
}

function outage(error: Error): ApiError {
  const [code, trouble] = isDiskFailure(error)
    ? (["disk_full", "can't write to its disk, which may be full"] as const)
    : (["database_unavailable", "is unavailable"] as const);
  const now = performance.now();
  if (now - (outagesLoggedAt.get(code) ?? -Infinity) > OUTAGE_LOG_EVERY_MS) {
    outagesLoggedAt.set(code, now);
    console.error(`The database ${trouble}: ${error.message}`);
  }
  return new ApiError(code);
}

function asApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return invalidInput(error);
  if (isOutage(error)) return outage(error);
  if (error.code === "FST_ERR_CTP_INVALID_JSON_BODY") return notAJsonObject();
  const { statusCode = 500 } = error;
  if (statusCode < 500)
    return new ApiError(PLUGIN_CODES[statusCode] ?? "invalid_request");
  // Logs the route's pattern, since the request's own address could hold a secret.
  logFailure(`${request.method} ${request.routeOptions.url}`, error);
  return new ApiError("server_error");
}

function answerOf({ message, code, field }: ApiError): ErrorAnswer {
  return { reason: message, code, field };
}

/** Gives every failure the one error shape. */
export function answerFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const failure = asApiError(error, request);
  void reply.code(failure.status).send(answerOf(failure));
}

/** The same shape for bytes that never became a request. */
export function answerBrokenHttp(error: Error, socket: Socket): void {
  if (socket.writable) {
    const failure = new ApiError(
      PARSER_CODES[codeOf(error)] ?? "invalid_request",
    );
    const { status } = failure;
    const body = JSON.stringify(answerOf(failure));
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json\r\n` +
        `Content-Length: ${body.length}\r\nConnection: close\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
