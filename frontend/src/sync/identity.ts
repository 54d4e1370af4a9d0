// Screens redraw what changes identity, so equal values keep the old one.

export function keepIfEqual<Value>(
  previous: Value | undefined,
  next: Value,
): Value {
  return previous !== undefined &&
    JSON.stringify(previous) === JSON.stringify(next)
    ? previous
    : next;
}

export function keepIfSameItems<Item>(
  previous: Item[] | undefined,
  next: Item[],
): Item[] {
  return previous?.length === next.length &&
    next.every((item, index) => item === previous[index])
    ? previous
    : next;
}
