import { setImmediate as nextTurn } from "node:timers/promises";

const MAX_BATCH = 500;

interface Waiter<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Calls that arrive while `run` is busy share its next run, so a lone call never
 * waits and a crowd shares one trip to the database. A run always begins after
 * the calls that it answers. An Error among its results fails that call alone.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<(Result | Error)[]>,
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
      for (const { reject } of batch) reject(error);
    }
  }

  async function drain(): Promise<void> {
    busy = true;
    while (waiting.length > 0) {
      // SQLite never yields to the network, so requests need this turn to arrive.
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

/** Slices that keep a statement under either database's limit on parameters. */
export function* inChunks<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += MAX_BATCH) {
    yield items.slice(start, start + MAX_BATCH);
  }
}
