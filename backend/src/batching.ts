import { setImmediate as nextTurn } from "node:timers/promises";

const MAX_BATCH = 500;

interface Waiter<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

type Run<Item, Result> = (items: Item[]) => Promise<(Result | Error)[]>;

/**
 * Calls that arrive while `run` is busy share its next run, so a lone call never
 * waits and a crowd shares one trip to the database. A run always begins after
 * the calls that it answers. An Error among its results fails that call alone.
 *
 * If a run throws, and `failsAll` says that one item may be to blame, each half
 * is run again by itself until that item fails alone.
 */
export function batched<Item, Result>(
  run: Run<Item, Result>,
  failsAll: (error: unknown) => boolean = () => true,
): (item: Item) => Promise<Result> {
  const waiting: Waiter<Item, Result>[] = [];
  let busy = false;

  async function answer(batch: Waiter<Item, Result>[]): Promise<void> {
    try {
      const results = await run(batch.map(({ item }) => item));
      results.forEach((result, index) => {
        if (result instanceof Error) batch[index]?.reject(result);
        else batch[index]?.resolve(result);
      });
    } catch (error) {
      if (batch.length === 1 || failsAll(error)) {
        for (const { reject } of batch) reject(error);
        return;
      }
      const middle = Math.ceil(batch.length / 2);
      await answer(batch.slice(0, middle));
      await answer(batch.slice(middle));
    }
  }

  async function drain(): Promise<void> {
    busy = true;
    while (waiting.length > 0) {
      // SQLite's queries block the process. Without this pause, no other request could join the batch.
      await nextTurn();
      await answer(waiting.splice(0, MAX_BATCH));
    }
    busy = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!busy) void drain();
    });
}

/** Finds or makes the lane of a key for one call, and drops a lane that no call is using. */
export function lanes<Lane>(
  open: (key: string) => Lane,
): <Result>(
  key: string,
  call: (lane: Lane) => Promise<Result>,
) => Promise<Result> {
  const inUse = new Map<string, { lane: Lane; calls: number }>();
  return async (key, call) => {
    const entry = inUse.get(key) ?? { lane: open(key), calls: 0 };
    inUse.set(key, entry);
    entry.calls++;
    try {
      return await call(entry.lane);
    } finally {
      if (--entry.calls === 0) inUse.delete(key);
    }
  };
}

/** Slices that keep a statement under either database's limit on parameters. */
export function* inChunks<Item>(
  items: readonly Item[],
  size = MAX_BATCH,
): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}
