import { type ErrorCode, REASONS, type Verdict } from "@workout-battle/core";

const STATUSES: Record<ErrorCode, number> = {
  invalid_request: 400,
  exercise_not_in_battle: 400,
  weight_not_taken: 400,
  signed_out: 401,
  google_refused: 401,
  wrong_sign_in: 403,
  foreign_origin: 403,
  billing_off: 403,
  host_only: 403,
  not_found: 404,
  code_not_found: 404,
  battle_not_found: 404,
  participant_not_found: 404,
  set_not_found: 404,
  left_battle: 404,
  removed_from_battle: 404,
  request_timed_out: 408,
  battle_full: 409,
  battle_finished: 409,
  battle_cancelled: 409,
  battle_limit_reached: 409,
  host_cannot_leave: 409,
  participant_has_sets: 409,
  not_started: 409,
  already_started: 409,
  not_ended: 409,
  id_taken: 409,
  set_gone: 409,
  set_limit_reached: 409,
  logged_too_early: 409,
  logged_after_end: 409,
  deleted_after_end: 409,
  race_needs_finisher: 409,
  sync_window_closed: 409,
  already_reported: 409,
  request_too_large: 413,
  json_required: 415,
  socket_required: 426,
  too_many_requests: 429,
  too_many_wrong_codes: 429,
  too_many_sockets: 429,
  headers_too_large: 431,
  server_error: 500,
  google_unreachable: 503,
  battle_busy: 503,
  database_unavailable: 503,
  disk_full: 503,
};

/** A request that is turned down. `reason` replaces the code's usual sentence. */
export class ApiError extends Error {
  readonly status: number;
  readonly field: string | undefined;

  constructor(
    readonly code: ErrorCode,
    { reason = REASONS[code], field }: { reason?: string; field?: string } = {},
  ) {
    super(reason);
    this.status = STATUSES[code];
    this.field = field;
  }
}

export function invalidField(field: string, reason: string): ApiError {
  return new ApiError("invalid_request", { field, reason });
}

/** Something that the operator must mend, told in one line. */
export class StartupError extends Error {}

/** The value of a rule's verdict. Throws if the rule says no. */
export function accepted<Value>(
  verdict: Verdict<Value>,
  field?: string,
): Value {
  if (verdict.ok) return verdict;
  throw new ApiError(verdict.code, { reason: verdict.message, field });
}

export function messageOf(error: unknown): string {
  // A host name with several addresses fails with one error for each, and no message.
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

export function codeOf(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

/** Only the stack is written: a database error's other fields can hold stored values. */
export function logFailure(during: string, error: unknown): void {
  console.error(
    `${during} failed: ${error instanceof Error ? error.stack : messageOf(error)}`,
  );
}
