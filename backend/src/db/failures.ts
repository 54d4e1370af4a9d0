import { codeOf } from "../errors";

/** The connection to PostgreSQL could not be made, broke or stalled. */
export class ConnectionLost extends Error {}

/** SQLite's full disk and failed write, and PostgreSQL's full disk. */
const DISK_FAILURE = /^(SQLITE_FULL|SQLITE_IOERR|53100)/;
const SQLITE_OUTAGE = /^SQLITE_(BUSY|CANTOPEN|READONLY)/;
/** PostgreSQL's unique violation and deadlock. */
const RACE_CODES = ["23505", "40P01"];
const LOCK_TIMEOUT_CODE = "55P03";

/** The database can't write to its disk, though it may still read. */
export function isDiskFailure(error: unknown): boolean {
  return DISK_FAILURE.test(
    codeOf(error instanceof ConnectionLost ? error.cause : error),
  );
}

/** The database is out of service for now; the same request may succeed later. */
export function isOutage(error: unknown): boolean {
  return (
    error instanceof ConnectionLost ||
    isDiskFailure(error) ||
    SQLITE_OUTAGE.test(codeOf(error))
  );
}

/** Another transaction got there first, and a second try sees what it wrote. */
export function isLostRace(error: unknown): boolean {
  return RACE_CODES.includes(codeOf(error));
}

export function isLockTimeout(error: unknown): boolean {
  return codeOf(error) === LOCK_TIMEOUT_CODE;
}
