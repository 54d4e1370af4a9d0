import { type BattleDetail, type NewSet } from "@workout-battle/core";
import { describe, expect, test } from "vitest";
import { newSet, refusalOf } from "./support/client";
import { at, liveDuel, scores, statusesOf } from "./support/server";
import { watch } from "./support/socket";

function lifts({ sets }: BattleDetail): string[] {
  return sets.map(({ weightKg, reps }) => `${weightKg}x${reps}`);
}

function stamped(time: string, more?: Partial<NewSet>): Partial<NewSet> {
  return { loggedAt: at(time), ...more };
}

describe("a correction", () => {
  test("takes the set's place, and no leaderboard counts both or neither", async () => {
    const { server, ann, bo, id } = await liveDuel();
    server.setTime(at("18:20"));
    await ann.log(id, 100, 5, stamped("18:05"));
    const typo = (await ann.log(id, 90, 88, stamped("18:10"))).set;
    const last = (await ann.log(id, 90, 6, stamped("18:15"))).set;
    const { events, heard } = await watch(bo, id);

    const { set, version } = await ann.log(id, 90, 8, { replaces: typo.id });
    expect(set).toMatchObject({
      replaces: typo.id,
      loggedAt: at("18:20"),
      placedAt: at("18:10"),
    });
    const detail = await ann.read(id);
    expect(lifts(detail)).toEqual(["100x5", "90x8", "90x6"]);
    expect((await bo.get(`/battles/${id}/sets?userId=${ann.id}`)).body).toEqual(
      { sets: detail.sets },
    );
    expect((await ann.get("/progress/last-sets")).body).toEqual({
      sets: [last],
    });
    await heard("leaderboard", (event) => event.version === version);
    expect(
      events.flatMap((event) =>
        event.type === "leaderboard" ? scores(event)[0] : [],
      ),
    ).toEqual(["Ann 8960", "Ann 1760"]);
  });

  test("keeps the place among sets of the same instant, through a second correction too", async () => {
    const { ann, id } = await liveDuel();
    const { set } = await ann.log(id, 10, 1);
    await ann.log(id, 20, 1);
    const first = await ann.log(id, 11, 1, { replaces: set.id });
    await ann.log(id, 12, 1, { replaces: first.set.id });
    expect(lifts(await ann.read(id))).toEqual(["12x1", "20x1"]);
  });

  test("gains no time: the rival who lifted it before the correction wins the tie", async () => {
    const { server, ann, bo, id } = await liveDuel({ mode: "heaviest_lift" });
    server.setTime(at("18:20"));
    const { set } = await ann.log(id, 90, 1, stamped("18:05"));
    await bo.log(id, 100, 1, stamped("18:10"));
    expect(scores(await ann.log(id, 100, 1, { replaces: set.id }))).toEqual([
      "Bo 100",
      "Ann 100",
    ]);
  });

  test("can't be stamped before the set that it replaces", async () => {
    const { server, ann, id } = await liveDuel();
    server.setTime(at("18:20"));
    const { set } = await ann.log(id, 90, 1, stamped("18:15"));
    const corrected = await ann.log(
      id,
      100,
      1,
      stamped("18:01", { replaces: set.id }),
    );
    expect(corrected.set.loggedAt).toBe(at("18:15"));
  });

  test("can finish a race, at the time of the correction", async () => {
    const targets = { bench_press: { sets: 1, minReps: 5 } };
    const { server, ann, id } = await liveDuel({
      mode: "first_to_finish",
      targets,
    });
    const { set } = await ann.log(id, 60, 4);
    server.setTime(at("18:20"));
    expect(await ann.log(id, 60, 5, { replaces: set.id })).toMatchObject({
      battle: { state: "finished", winnerId: ann.id },
      leaderboard: [{ finishedAt: at("18:20") }, {}],
    });
  });

  test("is saved once however often it is sent, and the replaced set stays replaced", async () => {
    const { ann, id } = await liveDuel();
    const typo = newSet(100, 50);
    await ann.tryLog(id, typo);
    const correction = newSet(100, 5, { replaces: typo.id });
    expect(
      await statusesOf(
        [correction, correction, typo].map((set) => ann.tryLog(id, set)),
      ),
    ).toEqual([200, 200, 201]);
    expect(scores(await ann.remove(typo.id))).toContain("Ann 500");
  });

  test("made in time counts after the end; one made after it leaves the set as it was", async () => {
    const { server, ann, id } = await liveDuel();
    const { set } = await ann.log(id, 100, 50);
    server.setTime(at("19:00"));
    const late = await ann.tryLog(
      id,
      newSet(100, 5, stamped("18:46", { replaces: set.id })),
    );
    expect(refusalOf(late).code).toBe("logged_after_end");
    expect(lifts(await ann.read(id))).toEqual(["100x50"]);
    expect(
      scores(await ann.log(id, 100, 5, stamped("18:44", { replaces: set.id }))),
    ).toContain("Ann 500");
  });

  test("of two from different devices, one replaces the set", async () => {
    const { ann, id } = await liveDuel();
    const { set } = await ann.log(id, 100, 50);
    const answers = await Promise.all(
      [5, 5].map((reps) =>
        ann.tryLog(id, newSet(100, reps, { replaces: set.id })),
      ),
    );
    expect(
      answers.filter(({ status }) => status !== 201).map(refusalOf),
    ).toMatchObject([{ status: 409, code: "set_gone" }]);
    expect(lifts(await ann.read(id))).toEqual(["100x5"]);
  });

  test("must name the caller's own set of that exercise in this battle", async () => {
    const { ann, bo, id } = await liveDuel({
      exerciseIds: ["bench_press", "squat"],
    });
    const other = (await bo.create()).battle;
    await ann.join(other.code);
    await bo.act(other.id, "start");
    const replacing = async (replaces: string): Promise<unknown> =>
      refusalOf(await ann.tryLog(id, newSet(1, 1, { replaces })));
    const notFound = { status: 404, code: "set_not_found" };
    expect(await replacing(newSet(1, 1).id)).toMatchObject(notFound);
    expect(await replacing((await bo.log(id, 50, 5)).set.id)).toMatchObject(
      notFound,
    );
    expect(
      await replacing((await ann.log(other.id, 50, 5)).set.id),
    ).toMatchObject(notFound);
    expect(
      await replacing(
        (await ann.log(id, 60, 5, { exerciseId: "squat" })).set.id,
      ),
    ).toMatchObject({
      status: 400,
      field: "replaces",
    });
    expect(scores(await ann.read(id))).toEqual(["Ann 300", "Bo 250"]);
  });
});

describe.each(["before", "after", "at once with"])(
  "a set that arrives %s its correction",
  (order) => {
    async function send(more?: Partial<NewSet>): Promise<BattleDetail> {
      const { server, ann, id } = await liveDuel();
      server.setTime(at("18:20"));
      await ann.log(id, 60, 5, stamped("18:15"));
      const typo = newSet(90, 88, stamped("18:10"));
      const correction = newSet(90, 8, {
        replaces: typo.id,
        replacesLoggedAt: typo.loggedAt,
        ...more,
      });
      const [first, second] =
        order === "before" ? [typo, correction] : [correction, typo];
      const sending = ann.tryLog(id, first);
      if (order !== "at once with") await sending;
      const statuses = await statusesOf([sending, ann.tryLog(id, second)]);
      expect(Math.max(...statuses)).toBe(201);
      return ann.read(id);
    }

    test("never counts, and gives the correction its place", async () => {
      const detail = await send();
      expect(lifts(detail)).toEqual(["90x8", "60x5"]);
      expect(scores(detail)).toContain("Ann 1020");
    });

    test("goes with it, if the correction was swiped away", async () => {
      const detail = await send({ deletedAt: at("18:20") });
      expect(lifts(detail)).toEqual(["60x5"]);
      expect(scores(detail)).toContain("Ann 300");
    });
  },
);

test("while someone logs, corrects and deletes, every read's sets add up to its score", async () => {
  const { ann, id } = await liveDuel();
  let isWriting = true;
  async function write(): Promise<void> {
    for (let weightKg = 1; weightKg <= 15; weightKg++) {
      const { set } = await ann.log(id, weightKg, 1);
      const corrected = await ann.log(id, weightKg + 100, 1, {
        replaces: set.id,
      });
      if (weightKg % 2 === 0) await ann.remove(corrected.set.id);
    }
    isWriting = false;
  }
  async function read(): Promise<void> {
    while (isWriting) {
      const { sets, leaderboard } = await ann.read(id);
      expect(sets.reduce((sum, { weightKg }) => sum + weightKg, 0)).toBe(
        leaderboard[0]?.score,
      );
    }
  }
  await Promise.all([write(), read(), read()]);
});
