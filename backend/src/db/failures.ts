import { codeOf } from "../errors";

/** The connection to PostgreSQL could not be made, broke or stalled. */
export class ConnectionLost extends Error {}

const SQLITE_OUTAGE = /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY)/;
/** PostgreSQL's unique violation and deadlock. */
const RACE_CODES = ["23505", "40P01"];

/** The database is out of reach for now; the same request may succeed later. */
export function isOutage(error: unknown): boolean {
  return error instanceof ConnectionLost || SQLITE_OUTAGE.test(codeOf(error));
}

/** Another transaction got there first, and a second try sees what it wrote. */
export function isLostRace(error: unknown): boolean {
  return RACE_CODES.includes(codeOf(error));
}
