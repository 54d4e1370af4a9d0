import { isOpen, SYNC_WINDOW_MS } from "@workout-battle/core";
import { type Db } from "../db/tables";
import { ApiError } from "../errors";
import {
  type BattleRecord,
  changeMember,
  type Seat,
  seatIn,
} from "../model/battle";
import { findUnreportedBattleIds } from "../repositories/memberships";
import { type Caller, findDevicesInUse } from "../security/sessions";
import { type Work } from "./battleStore";
import { type BattleAction } from "./running";

/** Bounds the participant's row. An account with more devices waits out the 24 hours. */
const MAX_REPORTS = 100;

/**
 * Ann logs on her phone in a basement while her laptop is open at home. The
 * laptop's report says nothing of the phone, so she is synced only once every
 * device that could hold a set has reported.
 */
async function withReports(
  trx: Db,
  seat: Seat,
  reportedDevices: readonly string[],
): Promise<BattleRecord> {
  const { battle, member } = seat;
  const inUse = await findDevicesInUse(trx, member.userId, {
    from: member.joinedAt,
    until: battle.endAt,
  });
  if (inUse.every((deviceId) => reportedDevices.includes(deviceId)))
    return changeMember(seat, { synced: true, reportedDevices: [] });
  return reportedDevices === member.reportedDevices
    ? battle
    : changeMember(seat, { reportedDevices });
}

/** The caller's device has nothing left to send. */
export function reportSynced({ deviceId }: Caller): BattleAction {
  return (seat, { trx }) => {
    const { battle, member } = seat;
    if (isOpen(battle.state)) throw new ApiError("not_ended");
    if (member.synced) return battle;
    const reported = member.reportedDevices;
    const isNew = !reported.includes(deviceId) && reported.length < MAX_REPORTS;
    return withReports(trx, seat, isNew ? [...reported, deviceId] : reported);
  };
}

/** A device has signed out with nothing to send. It may have been the last one that a result waited for. */
export async function recountReports(
  work: Work,
  userId: string,
): Promise<void> {
  const ids = await findUnreportedBattleIds(
    work.trx,
    userId,
    work.now - SYNC_WINDOW_MS,
  );
  for (const battle of await work.lock(ids)) {
    const seat = seatIn(battle, userId);
    const { synced, reportedDevices } = seat.member;
    if (!synced) work.put(await withReports(work.trx, seat, reportedDevices));
  }
}
