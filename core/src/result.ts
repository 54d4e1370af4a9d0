/** Something a person did that the rules turn down, with a sentence fit to show them. */
export interface Refusal {
  ok: false;
  message: string;
}

export type Checked<Value> = ({ ok: true } & Value) | Refusal;

export function refuse(message: string): Refusal {
  return { ok: false, message };
}
