import { z } from "zod";
import { type KeyValueStore, type ListableStore } from "./device";

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({
  v: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

export function encode(data: unknown): string {
  return JSON.stringify({ v: FORMAT_VERSION, data });
}

/** Null for a value that is missing, damaged or of an unknown version. */
export function decode<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
}

/** One stored value that the app can do without, so that storage trouble never throws. */
export interface Slot<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

export function slot<Value>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Slot<Value> {
  return {
    read: async () =>
      decode(schema, await storage.getItem(key).catch(() => null)),
    write: (value) =>
      storage.setItem(key, encode(value)).catch(() => undefined),
    clear: () => storage.removeItem(key).catch(() => undefined),
  };
}

/** The keys under a prefix, as a store of their own. */
export function folder(storage: ListableStore, prefix: string): ListableStore {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export async function empty(storage: ListableStore): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** Screens redraw what changes identity, so an equal value keeps the old one. */
export function keepIfEqual<Value>(
  held: Value | undefined,
  next: Value,
): Value {
  return held !== undefined && JSON.stringify(held) === JSON.stringify(next)
    ? held
    : next;
}
