import { MINUTE_MS } from "@workout-battle/core";
import ipaddr from "ipaddr.js";
import { LRUCache } from "lru-cache";
import { ApiError } from "../errors";

export const MISS_WINDOW_MS = 10 * MINUTE_MS;
/** Five typos each for twenty people behind one gym's router. */
const MAX_MISSES_PER_ADDRESS = 100;
const REMEMBERED_ADDRESSES = 50_000;

/** What a limit per address counts by. One IPv6 connection owns a whole /64, so that is one address. */
export function networkOf(address: string): string {
  if (!address.includes(":") || !ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? `${parsed.parts.slice(0, 4).join(":")}/64`
    : parsed.toString();
}

/** Stops one address from guessing codes, however many accounts it makes. Each process counts by itself. */
export class CodeGuesses {
  private readonly misses = new LRUCache<
    string,
    { since: number; count: number }
  >({
    max: REMEMBERED_ADDRESSES,
  });

  constructor(
    private readonly clock: () => number,
    private readonly isLimited: boolean,
  ) {}

  /**
   * Call it after the look-up, so that guesses sent together can't all pass before
   * the first is counted. Over the limit a good code is refused too, or the
   * answer would still tell which guess was right.
   */
  count(address: string, { isKnown }: { isKnown: boolean }): void {
    if (!this.isLimited) return;
    const network = networkOf(address);
    const now = this.clock();
    const earlier = this.misses.get(network);
    const { since, count } =
      earlier && Math.abs(now - earlier.since) < MISS_WINDOW_MS
        ? earlier
        : { since: now, count: 0 };
    if (count >= MAX_MISSES_PER_ADDRESS)
      throw new ApiError("too_many_wrong_codes");
    if (!isKnown) this.misses.set(network, { since, count: count + 1 });
  }
}
