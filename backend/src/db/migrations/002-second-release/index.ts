import { type Kysely, type Migration, sql } from "kysely";
import { tidyStoredNames } from "./names";
import { splitTallies } from "./tallies";

const LIVE_POSITIONS_FROM = 2 ** 52 + 2 ** 51;

// Written in the SQL that SQLite and PostgreSQL share.
const STATEMENTS = [
  sql`alter table sessions add column device_id text`,
  sql`alter table sessions add column created_at bigint not null default 0`,
  sql`alter table sessions add column signed_out integer not null default 0`,
  sql`alter table battles add column reps_only integer not null default 0`,
  sql`alter table participants add column departure text`,
  sql`alter table participants add column last_set_at bigint not null default 0`,
  sql`alter table participants add column sets_after_end integer not null default 0`,
  sql`alter table participants add column reported_devices text not null default '[]'`,
  sql`alter table sets add column replaces text`,
  sql`alter table sets add column placed_at bigint`,
  sql`create table disk_probe (filler text not null)`,
  // Lobbies were listed by creation, and are now listed by start.
  sql`update participants
    set list_position = ${sql.lit(LIVE_POSITIONS_FROM)} - (select start_at from battles where id = battle_id)
    where battle_id in (select id from battles where state = 'lobby')`,
  // Every leaderboard gains figures, and apps keep what they hold unless the version is newer.
  sql`update battles set version = version + 1`,
];

export const secondRelease: Migration = {
  async up(db: Kysely<unknown>) {
    for (const statement of STATEMENTS) await statement.execute(db);
    await tidyStoredNames(db);
    await splitTallies(db);
  },
};
