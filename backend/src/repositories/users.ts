import { type User } from "@workout-battle/core";
import { type Db, flag, type UserRow } from "../db/tables";
import { locking } from "../db/transactions";
import { isoTime } from "../model/views";

function fromRow(row: UserRow): User {
  return {
    id: row.id,
    displayName: row.display_name,
    unit: row.unit,
    createdAt: isoTime(row.created_at),
    isPremium: row.is_premium === 1,
  };
}

export async function findUser(
  db: Db,
  key: { id: string } | { identity: string },
  { lock = false } = {},
): Promise<User | undefined> {
  const query = db
    .selectFrom("users")
    .selectAll()
    .where((eb) => eb.and(key));
  const row = await (lock ? locking(db, query) : query).executeTakeFirst();
  return row && fromRow(row);
}

export async function insertUser(
  trx: Db,
  identity: string,
  user: User,
): Promise<void> {
  await trx
    .insertInto("users")
    .values({
      id: user.id,
      identity,
      display_name: user.displayName,
      unit: user.unit,
      is_premium: flag(user.isPremium),
      created_at: Date.parse(user.createdAt),
    })
    .execute();
}

export async function updateUser(trx: Db, user: User): Promise<void> {
  await trx
    .updateTable("users")
    .set({
      display_name: user.displayName,
      unit: user.unit,
      is_premium: flag(user.isPremium),
    })
    .where("id", "=", user.id)
    .execute();
}

/** Their sessions and code misses go with them. */
export async function removeUser(trx: Db, id: string): Promise<void> {
  await trx.deleteFrom("users").where("id", "=", id).execute();
}
