import {
  type BattlePage,
  LIMITS,
  type Standings,
  summaryFor,
} from "@workout-battle/core";
import { ApiError, invalidField } from "../errors";
import { type BattleRecord, findMember, seatIn } from "../model/battle";
import { isDue } from "../model/timing";
import { boardOf, standingsOf } from "../model/views";
import {
  findListPlaces,
  findOpenBattles,
  type ListPlace,
} from "../repositories/memberships";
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

export async function readBattleDetail(
  { setLists, clock }: Context,
  userId: string,
  battleId: string,
): Promise<{ standings: Standings; setsJson: Buffer }> {
  const { battle, setsJson } = await setLists.read(battleId, (found) =>
    seatIn(found, userId),
  );
  return { standings: standingsOf(battle, clock()), setsJson };
}

export async function readSetsJson(
  { setLists }: Context,
  callerId: string,
  battleId: string,
  userId: string,
): Promise<Buffer> {
  const { setsJson } = await setLists.read(battleId, (found) => {
    const { battle } = seatIn(found, callerId);
    const member = findMember(battle, userId);
    if (!member) throw new ApiError("participant_not_found");
    return { battle, member };
  });
  return setsJson;
}

function readCursor(cursor: string): ListPlace {
  const [, position, battleId] = CURSOR.exec(cursor) ?? [];
  if (!position || !battleId)
    throw invalidField("cursor", "That cursor isn't one of this server's.");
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
  await store.read(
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
