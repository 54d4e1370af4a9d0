/**
 * The first `size` of a ranked list, with the user in the last place if they are further down.
 * Its length never changes with the ranks. A list with only one more is left whole, since the
 * control that unfolds it is about as tall as a row.
 */
export function leadersAnd<Entry extends { userId: string }>(
  userId: string,
  ranked: readonly Entry[],
  size: number,
): readonly Entry[] {
  if (ranked.length <= size + 1) return ranked;
  const last = Math.max(
    ranked.findIndex((entry) => entry.userId === userId),
    size - 1,
  );
  return ranked.filter(
    (_, position) => position < size - 1 || position === last,
  );
}
