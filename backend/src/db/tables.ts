import { type BattleState, type Mode, type Unit } from "@workout-battle/core";
import { type Kysely } from "kysely";
import { type Departure } from "../model/battle";

/** SQLite binds no booleans. */
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

// Times are milliseconds since the epoch, by the server's clock.

export interface UserRow {
  id: string;
  /** `google:<subject>` or `local:<hash of the device key>`. */
  identity: string;
  display_name: string;
  unit: Unit;
  is_premium: Flag;
  created_at: number;
}

export interface SessionRow {
  token_hash: string;
  user_id: string;
  /** Null if the app named none: the session is then a device of its own. */
  device_id: string | null;
  /** 0 for a session of release 0.1.0. */
  created_at: number;
  last_used_at: number;
  /** The token no longer works, but results still wait for the sets on its device. */
  signed_out: Flag;
}

export interface BattleRow {
  id: string;
  code: string;
  host_id: string;
  name: string;
  mode: Mode;
  state: BattleState;
  start_at: number;
  end_at: number;
  duration_minutes: number;
  /** JSON. */
  exercise_ids: string;
  /** JSON. */
  targets: string;
  reps_only: Flag;
  max_participants: number;
  created_at: number;
  /** When it finished or was cancelled. */
  closed_at: number | null;
  /** When the clock next changes it; null once it is final. */
  due_at: number | null;
  version: number;
}

export interface ParticipantRow {
  battle_id: string;
  user_id: string;
  display_name: string;
  joined_at: number;
  /** JSON, with the points as text: they outgrow both databases' exact numbers. */
  tally: string;
  set_count: number;
  last_set_at: number;
  sets_after_end: number;
  /** JSON. */
  reported_devices: string;
  synced: Flag;
  departure: Departure | null;
  /** The battle's place in this user's list, so that a page is one index range. */
  list_position: number;
}

export interface SetRow {
  id: string;
  battle_id: string;
  user_id: string;
  exercise_id: string;
  weight_kg: number;
  reps: number;
  logged_at: number;
  received_at: number;
  /** For a correction: the set that it replaced, and that set's place in lists. */
  replaces: string | null;
  placed_at: number | null;
  /** The order of arrival among one participant's sets. A correction keeps the replaced set's. */
  ordinal: number;
  deleted: Flag;
}

export interface Tables {
  users: UserRow;
  sessions: SessionRow;
  battles: BattleRow;
  participants: ParticipantRow;
  sets: SetRow;
  code_misses: { user_id: string; missed_at: number };
  /** Empty but for a moment, when the health check tries whether the disk takes writes again. */
  disk_probe: { filler: string };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
