import { type ErrorCode } from "@workout-battle/core/rules";

const UNREACHABLE = "Can't reach server";
const UNAUTHORIZED = 401;
const PASSING_STATUSES = [UNAUTHORIZED, 408, 429];

/** An error whose message is a sentence fit to show. */
export class ExplainedError extends Error {}

/** Our own server said no. Anything else that goes wrong is network trouble. */
export class ApiError extends ExplainedError {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reason: string,
  ) {
    super(reason);
  }

  get endsSession(): boolean {
    return this.status === UNAUTHORIZED;
  }
}

/** True if the server judged the request itself, so that repeating it is pointless. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !PASSING_STATUSES.includes(error.status)
  );
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

export function messageOf(error: unknown): string {
  return error instanceof ExplainedError ? error.message : UNREACHABLE;
}
