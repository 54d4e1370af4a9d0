import {
  type BattleDetail,
  type BattlePage,
  LIMITS,
  type SetEntry,
  summaryFor,
} from "@workout-battle/core";
import { ApiError } from "../errors";
import { isDue, type BattleRecord, findMember, seatIn } from "../model/battle";
import { setEntryOf, standingsOf, boardOf } from "../model/views";
import {
  findListPlaces,
  findOpenBattles,
  type ListPlace,
} from "../repositories/memberships";
import { findSurvivingSets } from "../repositories/sets";
import { type Context } from "./context";

const CURSOR = /^(\d{1,16})_([0-9a-f-]{36})$/;

export async function readOwnBattle(
  { store }: Context,
  userId: string,
  battleId: string,
): Promise<BattleRecord> {
  const [battle] = await store.read([battleId]);
  return seatIn(battle, userId).battle;
}

/** Read under the lock, so that the sets add up to exactly the score beside them. */
export function readBattleDetail(
  { store }: Context,
  userId: string,
  battleId: string,
): Promise<BattleDetail> {
  return store.transact(async (work) => {
    const [locked] = await work.lock([battleId]);
    const { battle } = seatIn(locked, userId);
    const sets = await findSurvivingSets(work.trx, battleId, userId);
    return { ...standingsOf(battle, work.now), sets: sets.map(setEntryOf) };
  });
}

export async function readSetsOf(
  context: Context,
  callerId: string,
  battleId: string,
  userId: string,
): Promise<SetEntry[]> {
  const battle = await readOwnBattle(context, callerId, battleId);
  if (!findMember(battle, userId))
    throw new ApiError(404, "Participant not found");
  return (await findSurvivingSets(context.db, battleId, userId)).map(
    setEntryOf,
  );
}

function readCursor(cursor: string): ListPlace {
  const [, position, battleId] = CURSOR.exec(cursor) ?? [];
  if (!position || !battleId)
    throw new ApiError(
      400,
      "That cursor isn't one of this server's.",
      "cursor",
    );
  return { position: Number(position), battleId };
}

export async function listBattles(
  { db, store, clock }: Context,
  userId: string,
  cursor?: string,
): Promise<BattlePage> {
  const after = cursor ? readCursor(cursor) : undefined;
  // A battle that has just run out must be listed among the ended ones.
  const open = await findOpenBattles(db, userId);
  const now = clock();
  await store.advance(
    open.filter((battle) => isDue(battle, now)).map(({ id }) => id),
  );

  const places = await findListPlaces(
    db,
    userId,
    after,
    LIMITS.battlesPerPage + 1,
  );
  const ids = places
    .slice(0, LIMITS.battlesPerPage)
    .map(({ battleId }) => battleId);
  const battles = (await store.read(ids)).sort(
    (a, b) => ids.indexOf(a.id) - ids.indexOf(b.id),
  );
  const last = places.length > ids.length ? places[ids.length - 1] : undefined;
  return {
    battles: battles.flatMap(
      (battle) => summaryFor(boardOf(battle), userId) ?? [],
    ),
    cursor: last ? `${last.position}_${last.battleId}` : null,
  };
}
