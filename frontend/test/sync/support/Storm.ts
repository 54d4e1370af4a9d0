import { setTimeout as delay } from "node:timers/promises";
import { type Call, type Reply } from "./Link";

/** A seeded source of choices (a Park-Miller generator). */
export class Dice {
  private state: number;

  constructor(seed: number) {
    this.state = (seed * 2_654_435_761) % 2_147_483_647 || 1;
  }

  /** From 0 up to, but without, `bound`. */
  below(bound: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state % bound;
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.below(Math.max(1, items.length))];
  }
}

type Fate = (call: Call) => Promise<Reply | null>;

/** A network that drops, repeats, delays and forges, and delivers some requests long after they were given up. */
export class Storm {
  private readonly stragglers: Call[] = [];
  private readonly fates: Fate[] = [
    ...Array.from({ length: 7 }, (): Fate => (call) => call.forward()),
    async () => null,
    (call) => call.forward().then(() => null),
    (call) => call.forward().then(call.forward),
    (call) => delay(this.dice.below(30)).then(call.forward),
    (call) => call.forward().then((reply) => delay(this.dice.below(30), reply)),
    async () => ({
      status: 200,
      body: "<h1>Gym Wi-Fi</h1>",
      type: "text/html",
    }),
    async () => ({ status: 502, body: "Bad gateway", type: "text/plain" }),
    async (call) => {
      this.stragglers.push(call);
      return null;
    },
  ];

  constructor(private readonly dice: Dice) {}

  readonly weather: Fate = async (call) =>
    (await this.dice.pick(this.fates)?.(call)) ?? null;

  async deliverStragglers(): Promise<void> {
    for (const call of this.stragglers.splice(0).reverse())
      await call.forward();
  }
}
