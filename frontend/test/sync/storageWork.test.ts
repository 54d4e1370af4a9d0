import { expect, test } from "vitest";
import { joinBattle } from "@/state/battles/actions";
import { type Gym, liveGym } from "./support/gym";

/** Bo's phone sees battles begin, and they end while it looks elsewhere. */
async function endBattles(
  { phone, server, advance }: Gym,
  count: number,
): Promise<void> {
  for (let made = 0; made < count; made++) {
    const host = await server.signIn(`Host ${made}`);
    const { id, code } = (
      await host.create({
        mode: "first_to_finish",
        targets: { bench_press: { sets: 1, minReps: 1 } },
      })
    ).battle;
    await joinBattle(phone.account, code);
    await host.act(id, "start");
    await host.log(id, 100, 1);
    advance(2000);
  }
  await phone.refreshList();
}

const keptBattles = ({ phone }: Gym): number =>
  [...phone.disk.values.keys()].filter((key) => key.includes("/standings/"))
    .length;

test("of 25 battles that ended before they were final, 10 are kept, beside the live one, and all are listed", async () => {
  const gym = await liveGym();
  await endBattles(gym, 25);
  await expect
    .poll(() => Object.keys(gym.phone.account.state.reported))
    .toHaveLength(25);
  await expect.poll(() => keptBattles(gym)).toBe(11);
  expect(gym.phone.list).toHaveLength(26);
});

test("a set scans no keys, leaves the list alone, and does not write the earlier sets again", async () => {
  const { phone, id, bo } = await liveGym();
  for (let set = 0; set < 100; set++) await bo.log(id, 20, 5);
  await phone.refresh(id);
  await phone.trySending();
  const work: string[] = [];
  phone.disk.pause = (operation, key) =>
    void work.push(`${operation} ${key.split("/")[2] ?? key}`);
  await phone.log(id, 100, 5);
  await phone.sendAll();

  expect(work).toContain("write queue");
  expect(work.filter((step) => /^list|write (list|sets)$/.test(step))).toEqual(
    [],
  );
});

test("a long run of sets is all there after a restart without signal", async () => {
  const { phone, id } = await liveGym();
  for (let reps = 1; reps <= 50; reps++) await phone.log(id, 20, reps);
  await phone.sendAll();
  phone.link.cut();
  await phone.restart();
  expect(phone.rows(id)).toEqual(
    Array.from({ length: 50 }, (_, index) => `20x${index + 1} saved`),
  );
});
