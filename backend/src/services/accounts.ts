import {
  cancel,
  isOpen,
  planOf,
  type Session,
  type User,
} from "@workout-battle/core";
import { randomUUID } from "node:crypto";
import { inTransaction } from "../db/connect";
import { type Db } from "../db/tables";
import { accepted, ApiError } from "../errors";
import {
  type BattleRecord,
  changeMember,
  type Seat,
  seatIn,
} from "../model/battle";
import { isoTime } from "../model/views";
import { findAllBattleIds, findOpenBattles } from "../repositories/memberships";
import { removeSession } from "../repositories/sessions";
import { removeSetsOf } from "../repositories/sets";
import {
  findUser,
  insertUser,
  removeUser,
  updateUser,
} from "../repositories/users";
import { type Caller, openSession, signedOut } from "../security/sessions";
import { type Context } from "./context";
import { closeSignedOutSockets } from "./sockets";

const DELETED_NAME = "Deleted user";

/** With `lock`, one user's creates, joins and account changes take turns. Lock them before any battle. */
export async function requireUser(
  db: Db,
  id: string,
  options?: { lock: boolean },
): Promise<User> {
  const user = await findUser(db, { id }, options);
  if (!user) throw signedOut();
  return user;
}

/** The name is used for a new account only. */
export function signIn(
  { db, clock }: Context,
  identity: string,
  displayName: string,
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
    return { token: await openSession(trx, user.id, now), user };
  });
}

async function announceSignOut(
  context: Context,
  userId: string,
): Promise<void> {
  context.peers.tell({ userId });
  await closeSignedOutSockets(context, [userId]);
}

export async function signOut(context: Context, caller: Caller): Promise<void> {
  await removeSession(context.db, caller.tokenHash);
  await announceSignOut(context, caller.userId);
}

/** The battle with the user's present name and, if they host it, their plan's cap. */
function reflectUser(
  seat: Seat,
  { id, displayName, isPremium }: User,
): BattleRecord {
  const battle =
    seat.member.displayName === displayName
      ? seat.battle
      : changeMember(seat, { displayName });
  const maxParticipants = planOf(isPremium).participants;
  return battle.hostId === id && maxParticipants > battle.maxParticipants
    ? { ...battle, maxParticipants }
    : battle;
}

export function changeUser(
  { store }: Context,
  userId: string,
  change: Partial<User>,
): Promise<User> {
  return store.transact(async (work) => {
    const user = {
      ...(await requireUser(work.trx, userId, { lock: true })),
      ...change,
    };
    await updateUser(work.trx, user);
    const open = await findOpenBattles(work.trx, userId);
    for (const battle of await work.lock(open.map(({ id }) => id))) {
      if (isOpen(battle.state))
        work.put(reflectUser(seatIn(battle, userId), user));
    }
    return user;
  });
}

export async function grantPremium(
  context: Context,
  userId: string,
): Promise<User> {
  if (context.settings.BILLING === "off") {
    throw new ApiError(403, "Purchases are turned off on this server.");
  }
  return changeUser(context, userId, { isPremium: true });
}

/** An ended battle keeps the score under an id that leads nowhere; an open one loses the seat. */
function withoutAccount(seat: Seat): BattleRecord {
  const { battle, member } = seat;
  const nobody = randomUUID();
  const wasHost = battle.hostId === member.userId;
  const hostId = wasHost ? nobody : battle.hostId;
  if (!isOpen(battle.state)) {
    return {
      ...changeMember(seat, {
        userId: nobody,
        displayName: DELETED_NAME,
        synced: true,
      }),
      hostId,
    };
  }
  const members = battle.members.filter((other) => other !== member);
  const abandoned =
    members.length === 0 || (wasHost && battle.state === "lobby");
  return {
    ...battle,
    ...(abandoned && accepted(cancel(battle)).timeline),
    hostId,
    members,
  };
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
      work.put(withoutAccount(seatIn(battle, userId)));
    }
    await removeSetsOf(work.trx, userId);
    await removeUser(work.trx, userId);
  });
  await announceSignOut(context, userId);
}
