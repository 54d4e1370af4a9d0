/** Adds a value to its key's list. Hermes has no `Map.groupBy`. */
export function append<Value>(
  lists: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}
