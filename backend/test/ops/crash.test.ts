import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { newSet, type Player } from "../support/client";
import { createDatabase } from "../support/database";
import { gather } from "./support/gathering";
import { launchServer } from "./support/serverProcess";

const KILLS = 10;
const BATTLES = 3;
const PLAYERS = 8;
const RETRY_MS = 20;
const PATIENCE = { timeout: 60_000, interval: 5 };

/** Logs sets one after another as the app does: an unanswered set is sent again under its id. */
class Phone {
  readonly acknowledged: string[] = [];
  readonly refusals: number[] = [];
  unanswered = 0;

  constructor(
    readonly player: Player,
    readonly battleId: string,
  ) {}

  async logUntil(stop: AbortSignal): Promise<void> {
    let set = newSet(100, 5);
    while (!stop.aborted) {
      const answer = await this.player
        .tryLog(this.battleId, set)
        .catch(() => undefined);
      if (!answer) {
        this.unanswered += 1;
        await sleep(RETRY_MS);
        continue;
      }
      if (answer.status < 300) this.acknowledged.push(set.id);
      else this.refusals.push(answer.status);
      set = newSet(100, 5);
    }
  }
}

test(`${KILLS} kills under load lose no acknowledged set and double none`, async () => {
  const env = { ...(await createDatabase()), RATE_LIMITS: "off" };
  let server = launchServer(env);
  const phones: Phone[] = [];
  for (let battle = 0; battle < BATTLES; battle += 1) {
    const { id, players } = await gather(await server.listening, PLAYERS);
    phones.push(...players.map((player) => new Phone(player, id)));
  }

  async function everyoneLogs(count: number): Promise<void> {
    const goals = new Map(
      phones.map((phone) => [phone, phone.acknowledged.length + count]),
    );
    await vi.waitUntil(
      () =>
        [...goals].every(([phone, goal]) => phone.acknowledged.length >= goal),
      PATIENCE,
    );
  }

  const stop = new AbortController();
  onTestFinished(() => stop.abort());
  const logging = Promise.all(
    phones.map((phone) => phone.logUntil(stop.signal)),
  );
  for (let kill = 0; kill < KILLS; kill += 1) {
    await everyoneLogs(3 + kill);
    await server.kill();
    // While the server is down its port is anyone's, so the phones call nowhere.
    for (const { player } of phones) player.url = "";
    server = launchServer(env);
    const url = await server.listening;
    for (const { player } of phones) player.url = url;
  }
  await everyoneLogs(2);
  stop.abort();
  await logging;

  for (const {
    player,
    battleId,
    acknowledged,
    refusals,
    unanswered,
  } of phones) {
    const { sets, leaderboard } = await player.read(battleId);
    expect(unanswered).toBeGreaterThanOrEqual(KILLS);
    expect(refusals).toEqual([]);
    expect(sets.map(({ id }) => id).sort()).toEqual([...acknowledged].sort());
    expect(
      leaderboard.find(({ userId }) => userId === player.id),
    ).toMatchObject({
      score: acknowledged.length * 500,
      reps: acknowledged.length * 5,
    });
  }
}, 240_000);
