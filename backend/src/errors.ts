import { type Checked } from "@workout-battle/core";

/** A request that is turned down, with a sentence fit to show. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    reason: string,
    readonly field?: string,
  ) {
    super(reason);
  }
}

/** Something that the operator must mend, told in one line. */
export class StartupError extends Error {}

/** The value of a rule's verdict; its refusal becomes the answer. */
export function accepted<Value>(
  verdict: Checked<Value>,
  status = 409,
  field?: string,
): Value {
  if (!verdict.ok) throw new ApiError(status, verdict.message, field);
  return verdict;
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
