import { CATEGORIES, type Exercise } from "@workout-battle/core";
import { labelOf } from "./labels";

export interface GroupHeading {
  title: string;
  size: number;
}

export type PickerRow = Exercise | GroupHeading;

export function isHeading(row: PickerRow): row is GroupHeading {
  return "title" in row;
}

/** The list without a query: the given exercises first, then each category. */
export function browsingRows(
  matches: readonly Exercise[],
  firstIds: readonly string[],
  firstLabel: string,
): PickerRow[] {
  const groups = [
    {
      title: firstLabel,
      members: firstIds.flatMap(
        (id) => matches.find((match) => match.id === id) ?? [],
      ),
    },
    ...CATEGORIES.map((category) => ({
      title: labelOf(category),
      members: matches.filter((match) => match.category === category),
    })),
  ];
  return groups.flatMap(({ title, members }) =>
    members.length > 0 ? [{ title, size: members.length }, ...members] : [],
  );
}
