import { type Exercise } from "@workout-battle/core";

export interface GroupHeading {
  title: string;
  size: number;
}

export type PickerRow = Exercise | GroupHeading;

export function isHeading(row: PickerRow): row is GroupHeading {
  return "title" in row;
}

export function keyOf(row: PickerRow): string {
  return isHeading(row) ? row.title : row.id;
}

function groupOf(title: string, members: readonly Exercise[]): PickerRow[] {
  return members.length > 0
    ? [{ title, size: members.length }, ...members]
    : [];
}

/** The list without a query: the given exercises first, then the rest in the library's order. */
export function browsingRows(
  matches: readonly Exercise[],
  firstIds: readonly string[],
  firstLabel: string,
): PickerRow[] {
  const first = firstIds.flatMap(
    (id) => matches.find((match) => match.id === id) ?? [],
  );
  const rest = matches.filter((match) => !first.includes(match));
  return [...groupOf(firstLabel, first), ...groupOf("Most common first", rest)];
}
