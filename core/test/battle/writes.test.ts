import { describe, expect, test } from "vitest";
import {
  type BattleState,
  DAY_MS,
  isSyncedLate,
  judgeDelete,
  judgeSet,
  REASONS,
  refuse,
  type Timeline,
  type Writer,
} from "../../src/rules";
import { at } from "../support";

const BO: Writer = { joinedAt: at("17:55"), synced: false };

function battle(state: BattleState): Timeline {
  return { state, startAt: at("18:00"), endAt: at("18:45") };
}

describe("a set", () => {
  test.each([
    ["keeps its stamp", "18:20", "18:40", "18:20"],
    ["from the future gets the server's time", "18:44", "18:40", "18:40"],
    ["5 s early is raised to the start", "17:59:55", "18:00:01", "18:00"],
  ])("%s", (_, stamp, now, stored) => {
    expect(judgeSet(battle("live"), BO, at(stamp), at(now))).toEqual({
      ok: true,
      loggedAt: at(stored),
    });
  });

  test("over 5 s early is refused", () => {
    expect(
      judgeSet(battle("live"), BO, at("17:59:54.999"), at("18:01")),
    ).toEqual(refuse(REASONS.loggedTooEarly));
  });

  test("of a late joiner is measured from their joining", () => {
    const late = { ...BO, joinedAt: at("18:30") };
    expect(judgeSet(battle("live"), late, at("18:29:56"), at("18:31"))).toEqual(
      { ok: true, loggedAt: at("18:30") },
    );
    expect(judgeSet(battle("live"), late, at("18:20"), at("18:31"))).toEqual(
      refuse(REASONS.loggedTooEarly),
    );
  });

  test("stamped after the end is refused, not lowered", () => {
    expect(judgeSet(battle("live"), BO, at("18:47"), at("18:40"))).toEqual(
      refuse(REASONS.loggedAfterEnd),
    );
  });

  test.each([
    ["lobby", REASONS.notStarted],
    ["cancelled", REASONS.battleCancelled],
  ] as const)("is refused by a %s battle", (state, reason) => {
    expect(judgeSet(battle(state), BO, at("18:00"), at("18:00"))).toEqual(
      refuse(reason),
    );
  });

  test("is marked late when it took over a minute to arrive", () => {
    expect(isSyncedLate(at("18:20"), at("18:21"))).toBe(false);
    expect(isSyncedLate(at("18:20"), at("18:21:00.001"))).toBe(true);
  });
});

describe("a set that arrives after the finish", () => {
  const FINISHED = battle("finished");

  test.each(["18:20", "18:44:59", "18:45:00.000"])(
    "counts if logged at %s",
    (stamp) => {
      expect(judgeSet(FINISHED, BO, at(stamp), at("22:00"))).toEqual({
        ok: true,
        loggedAt: at(stamp),
      });
    },
  );

  test.each(["18:45:00.001", "18:45:01"])(
    "is refused if logged at %s",
    (stamp) => {
      expect(judgeSet(FINISHED, BO, at(stamp), at("22:00"))).toEqual(
        refuse(REASONS.loggedAfterEnd),
      );
    },
  );

  test("is refused the next evening", () => {
    expect(judgeSet(FINISHED, BO, at("18:20"), at("18:44") + DAY_MS).ok).toBe(
      true,
    );
    expect(judgeSet(FINISHED, BO, at("18:20"), at("18:46") + DAY_MS)).toEqual(
      refuse(REASONS.syncWindowClosed),
    );
  });

  test("is refused once its phone has reported an empty queue", () => {
    expect(
      judgeSet(FINISHED, { ...BO, synced: true }, at("18:20"), at("18:50")),
    ).toEqual(refuse(REASONS.alreadyReported));
  });
});

describe("a delete of a set logged at 18:20", () => {
  function judge(state: BattleState, stamp: string, now: string): unknown {
    return judgeDelete(
      battle(state),
      BO,
      { loggedAt: at("18:20"), deletedAt: at(stamp) },
      at(now),
    );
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
      refuse(REASONS.deletedAfterEnd),
    );
    expect(judge("cancelled", "18:25", "18:30")).toEqual(
      refuse(REASONS.battleCancelled),
    );
  });
});
