import { describe, expect, test } from "vitest";
import {
  type BattleState,
  DAY_MS,
  isSyncedLate,
  judgeDelete,
  judgeSet,
  deny,
  type Occasion,
  type Writer,
} from "../../src/rules";
import { at } from "../support";

const BO: Writer = { joinedAt: at("17:55"), synced: false };

function battle(state: BattleState, now: number): Occasion {
  return {
    state,
    startAt: at("18:00"),
    endAt: at("18:45"),
    final: false,
    now,
    clock: now,
  };
}

describe("a set", () => {
  test.each([
    ["keeps its stamp", "18:20", "18:40", "18:20"],
    ["from the future gets the server's time", "18:44", "18:40", "18:40"],
    ["5 s early is raised to the start", "17:59:55", "18:00:01", "18:00"],
  ])("%s", (_, stamp, now, stored) => {
    expect(judgeSet(battle("live", at(now)), BO, at(stamp))).toEqual({
      ok: true,
      loggedAt: at(stored),
    });
  });

  test("over 5 s early is refused", () => {
    expect(
      judgeSet(battle("live", at("18:01")), BO, at("17:59:54.999")),
    ).toEqual(deny("logged_too_early"));
  });

  test("of a late joiner is measured from their joining", () => {
    const late = { ...BO, joinedAt: at("18:30") };
    expect(judgeSet(battle("live", at("18:31")), late, at("18:29:56"))).toEqual(
      { ok: true, loggedAt: at("18:30") },
    );
    expect(judgeSet(battle("live", at("18:31")), late, at("18:20"))).toEqual(
      deny("logged_too_early"),
    );
  });

  test("stamped after the end is refused, not lowered", () => {
    expect(judgeSet(battle("live", at("18:40")), BO, at("18:47"))).toEqual(
      deny("logged_after_end"),
    );
  });

  test.each([
    ["lobby", "not_started"],
    ["cancelled", "battle_cancelled"],
  ] as const)("is refused by a %s battle", (state, code) => {
    expect(judgeSet(battle(state, at("18:00")), BO, at("18:00"))).toEqual(
      deny(code),
    );
  });

  test("is marked late when it took over a minute to arrive", () => {
    expect(isSyncedLate(at("18:20"), at("18:21"))).toBe(false);
    expect(isSyncedLate(at("18:20"), at("18:21:00.001"))).toBe(true);
  });
});

describe("a set that arrives after the finish", () => {
  test.each(["18:20", "18:44:59", "18:45:00.000"])(
    "counts if logged at %s",
    (stamp) => {
      expect(judgeSet(battle("finished", at("22:00")), BO, at(stamp))).toEqual({
        ok: true,
        loggedAt: at(stamp),
      });
    },
  );

  test.each(["18:45:00.001", "18:45:01"])(
    "is refused if logged at %s",
    (stamp) => {
      expect(judgeSet(battle("finished", at("22:00")), BO, at(stamp))).toEqual(
        deny("logged_after_end"),
      );
    },
  );

  test("is refused the next evening", () => {
    expect(
      judgeSet(battle("finished", at("18:44") + DAY_MS), BO, at("18:20")).ok,
    ).toBe(true);
    expect(
      judgeSet(battle("finished", at("18:46") + DAY_MS), BO, at("18:20")),
    ).toEqual(deny("sync_window_closed"));
  });

  test("is refused once its phone has reported an empty queue", () => {
    expect(
      judgeSet(
        battle("finished", at("18:50")),
        { ...BO, synced: true },
        at("18:20"),
      ),
    ).toEqual(deny("already_reported"));
  });
});

describe("a delete of a set logged at 18:20", () => {
  function judge(state: BattleState, stamp: string, now: string): unknown {
    return judgeDelete(battle(state, at(now)), BO, {
      loggedAt: at("18:20"),
      deletedAt: at(stamp),
    });
  }

  test("is held between the set and now", () => {
    expect(judge("live", "18:10", "18:30")).toEqual({
      ok: true,
      deletedAt: at("18:20"),
    });
    expect(judge("live", "18:55", "18:30")).toEqual({
      ok: true,
      deletedAt: at("18:30"),
    });
  });

  test("is honoured if swiped before the end and sent after it", () => {
    expect(judge("finished", "18:44:58", "18:45:03")).toEqual({
      ok: true,
      deletedAt: at("18:44:58"),
    });
  });

  test("is refused if swiped after the end, or in a cancelled battle", () => {
    expect(judge("finished", "18:45:01", "18:45:06")).toEqual(
      deny("deleted_after_end"),
    );
    expect(judge("cancelled", "18:25", "18:30")).toEqual(
      deny("battle_cancelled"),
    );
  });
});
