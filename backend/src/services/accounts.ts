import {
  cancel,
  DELETED_NAME,
  isOpen,
  planOf,
  type Session,
  type SignOutRequest,
  type User,
} from "@workout-battle/core";
import { randomUUID } from "node:crypto";
import { eraseDeletedRows } from "../db/connect";
import { type Db } from "../db/tables";
import { inTransaction } from "../db/transactions";
import { accepted, ApiError, logFailure } from "../errors";
import {
  type BattleRecord,
  changeMember,
  findMember,
  withoutMember,
} from "../model/battle";
import { isoTime } from "../model/views";
import { findAllBattleIds, findOpenBattles } from "../repositories/memberships";
import { removeSetsOf } from "../repositories/sets";
import {
  findUser,
  insertUser,
  removeUser,
  updateUser,
} from "../repositories/users";
import { type Caller, endSession, openSession } from "../security/sessions";
import { type Context } from "./context";
import { recountReports } from "./reports";
import { closeSignedOutSockets } from "./sockets";

/** With `lock`, one user's creates, joins and account changes take turns. */
export async function requireUser(
  db: Db,
  id: string,
  options?: { lock: boolean },
): Promise<User> {
  const user = await findUser(db, { id }, options);
  if (!user) throw new ApiError("signed_out");
  return user;
}

/** The name is used for a new account only. */
export function signIn(
  { db, clock }: Context,
  identity: string,
  displayName: string,
  deviceId: string | undefined,
): Promise<Session> {
  return inTransaction(db, async (trx) => {
    let user = await findUser(trx, { identity }, { lock: true });
    const now = clock();
    if (!user) {
      user = {
        id: randomUUID(),
        displayName,
        unit: "kg",
        createdAt: isoTime(now),
        isPremium: false,
      };
      await insertUser(trx, identity, user);
    }
    const token = await openSession(trx, { userId: user.id, deviceId }, now);
    return { token, user };
  });
}

async function announceSignOut(
  context: Context,
  userId: string,
): Promise<void> {
  context.peers.tell({ userId });
  await closeSignedOutSockets(context, [userId]);
}

export async function signOut(
  context: Context,
  caller: Caller,
  request: SignOutRequest,
): Promise<void> {
  await context.store.transact(async (work) => {
    await endSession(work.trx, caller, request);
    if (request.idle) await recountReports(work, caller.userId);
  });
  await announceSignOut(context, caller.userId);
}

/** The battle with the user's present name and, if they host it and it is open, their plan's cap. */
function reflectUser(
  battle: BattleRecord,
  { id, displayName, isPremium }: User,
): BattleRecord {
  const member = findMember(battle, id);
  const renamed =
    member && member.displayName !== displayName
      ? changeMember({ battle, member }, { displayName })
      : battle;
  const maxParticipants = planOf(isPremium).participants;
  const raisesCap =
    battle.hostId === id &&
    isOpen(battle.state) &&
    maxParticipants > battle.maxParticipants;
  return raisesCap ? { ...renamed, maxParticipants } : renamed;
}

/** A name shows in every battle, ended ones too. A plan matters only to open ones. */
async function battlesAffected(
  trx: Db,
  before: User,
  after: User,
): Promise<string[]> {
  if (before.displayName !== after.displayName)
    return findAllBattleIds(trx, after.id);
  if (before.isPremium === after.isPremium) return [];
  return (await findOpenBattles(trx, after.id)).map(({ id }) => id);
}

export function changeUser(
  { store }: Context,
  userId: string,
  change: Partial<User>,
): Promise<User> {
  return store.transact(async (work) => {
    const before = await requireUser(work.trx, userId, { lock: true });
    const user = { ...before, ...change };
    const battleIds = await battlesAffected(work.trx, before, user);
    for (const battle of await work.lock(battleIds))
      work.put(reflectUser(battle, user));
    await updateUser(work.trx, user);
    return user;
  });
}

export async function grantPremium(
  context: Context,
  userId: string,
): Promise<User> {
  if (context.settings.BILLING === "off") {
    throw new ApiError("billing_off");
  }
  return changeUser(context, userId, { isPremium: true });
}

/** In an ended battle the score stays, under a new id that belongs to no account. An open one loses the participant. */
function withoutAccount(battle: BattleRecord, userId: string): BattleRecord {
  const member = findMember(battle, userId);
  if (!member) {
    const formerMembers = battle.formerMembers.filter(
      (former) => former.userId !== userId,
    );
    return { ...battle, formerMembers };
  }
  const nobody = randomUUID();
  const wasHost = battle.hostId === userId;
  const seat = {
    battle: wasHost ? { ...battle, hostId: nobody } : battle,
    member,
  };
  if (!isOpen(battle.state)) {
    return changeMember(seat, {
      userId: nobody,
      displayName: DELETED_NAME,
      reportedDevices: [],
      synced: true,
    });
  }
  const left = withoutMember(seat);
  return wasHost && battle.state === "lobby"
    ? { ...left, ...accepted(cancel(left)).timeline }
    : left;
}

export async function deleteAccount(
  context: Context,
  userId: string,
): Promise<void> {
  await context.store.transact(async (work) => {
    await requireUser(work.trx, userId, { lock: true });
    for (const battle of await work.lock(
      await findAllBattleIds(work.trx, userId),
    )) {
      work.put(withoutAccount(battle, userId));
    }
    await removeSetsOf(work.trx, userId);
    await removeUser(work.trx, userId);
  });
  await announceSignOut(context, userId);
  // The account is gone either way, so a failure here is only logged.
  await eraseDeletedRows(context.db).catch((error: unknown) =>
    logFailure("Erasing a deleted account", error),
  );
}
