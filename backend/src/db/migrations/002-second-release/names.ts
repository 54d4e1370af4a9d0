import { battleNameSchema, displayNameSchema } from "@workout-battle/core";
import { type Kysely, sql } from "kysely";

const NAMES = [
  {
    table: "users",
    column: "display_name",
    schema: displayNameSchema,
    fallback: "Lifter",
  },
  {
    table: "battles",
    column: "name",
    schema: battleNameSchema,
    fallback: "Battle",
  },
];

/** Release 0.1.0 took names that are blank, reverse the text after them, or read "Deleted user". */
export async function tidyStoredNames(db: Kysely<unknown>): Promise<void> {
  for (const { table, column, schema, fallback } of NAMES) {
    const { rows } = await sql<{ id: string; name: string }>`
      select id, ${sql.ref(column)} as name from ${sql.table(table)}`.execute(
      db,
    );
    for (const { id, name } of rows) {
      const tidy = schema.safeParse(name).data ?? fallback;
      if (tidy === name) continue;
      await sql`update ${sql.table(table)} set ${sql.ref(column)} = ${tidy} where id = ${id}`.execute(
        db,
      );
    }
  }
  // It also left a user's old name in the battles that had ended.
  await sql`update participants set display_name = users.display_name from users
    where users.id = participants.user_id and users.display_name <> participants.display_name`.execute(
    db,
  );
}
