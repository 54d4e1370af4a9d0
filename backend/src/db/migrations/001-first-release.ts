import { type Migration, sql } from "kysely";

// Written in the SQL that SQLite and PostgreSQL share.
const STATEMENTS = [
  sql`create table users (
    id text primary key,
    identity text not null unique,
    display_name text not null,
    unit text not null,
    is_premium integer not null,
    created_at bigint not null
  )`,
  sql`create table sessions (
    token_hash text primary key,
    user_id text not null references users (id) on delete cascade,
    last_used_at bigint not null
  )`,
  sql`create index sessions_by_user on sessions (user_id)`,
  sql`create table code_misses (
    user_id text not null references users (id) on delete cascade,
    missed_at bigint not null
  )`,
  sql`create index code_misses_by_user on code_misses (user_id)`,
  // host_id and participants.user_id name no user once that account is deleted.
  sql`create table battles (
    id text primary key,
    code text not null unique,
    host_id text not null,
    name text not null,
    mode text not null,
    state text not null,
    start_at bigint not null,
    end_at bigint not null,
    duration_minutes integer not null,
    exercise_ids text not null,
    targets text not null,
    max_participants integer not null,
    created_at bigint not null,
    closed_at bigint,
    due_at bigint,
    version integer not null
  )`,
  sql`create index battles_by_due_at on battles (due_at) where due_at is not null`,
  sql`create table participants (
    battle_id text not null references battles (id),
    user_id text not null,
    display_name text not null,
    joined_at bigint not null,
    tally text not null,
    set_count integer not null,
    synced integer not null,
    list_position bigint not null,
    primary key (battle_id, user_id)
  )`,
  sql`create index participants_by_user on participants (user_id, list_position, battle_id)`,
  // A set is only written under its battle's lock, which vouches for both ids.
  sql`create table sets (
    id text primary key,
    battle_id text not null,
    user_id text not null,
    exercise_id text not null,
    weight_kg double precision not null,
    reps integer not null,
    logged_at bigint not null,
    received_at bigint not null,
    ordinal integer not null,
    deleted integer not null
  )`,
  sql`create index sets_by_participant on sets (battle_id, user_id)`,
  sql`create index sets_by_exercise on sets (user_id, exercise_id, logged_at)`,
];

export const firstRelease: Migration = {
  async up(db) {
    for (const statement of STATEMENTS) await statement.execute(db);
  },
};
