import { type ErrorCode, REASONS } from "./reasons";

/** Something a person did that the rules turn down, with a sentence fit to show them. */
export interface Refusal {
  ok: false;
  message: string;
}

export type Checked<Value> = ({ ok: true } & Value) | Refusal;

export function refuse(message: string): Refusal {
  return { ok: false, message };
}

/** A refusal that the server passes on as an error with this code. */
export interface Denial extends Refusal {
  code: ErrorCode;
}

export type Verdict<Value> = ({ ok: true } & Value) | Denial;

export function deny(code: ErrorCode, message: string = REASONS[code]): Denial {
  return { ...refuse(message), code };
}
