import { describe, expect, test } from "vitest";
import {
  battleTime,
  cancel,
  DAY_MS,
  endedEarly,
  finishEarly,
  isFinal,
  nextDeadline,
  planTimeline,
  deny,
  startNow,
  stateAt,
  syncUntil,
  type Timeline,
} from "../../src/rules";
import { at } from "../support";

const LOBBY: Timeline = {
  state: "lobby",
  startAt: at("18:05"),
  endAt: at("18:50"),
};
const LIVE: Timeline = {
  state: "live",
  startAt: at("18:00"),
  endAt: at("18:45"),
};
const FINISHED: Timeline = { ...LIVE, state: "finished" };
const CANCELLED: Timeline = { ...LIVE, state: "cancelled" };

describe("planning", () => {
  test('"now" opens a lobby that starts in 15 minutes', () => {
    expect(planTimeline(null, 45, at("17:50"))).toEqual({
      ok: true,
      timeline: LOBBY,
    });
  });

  test.each([
    [0, false],
    [1, true],
    [30 * DAY_MS, true],
    [30 * DAY_MS + 1, false],
  ])("a start %i ms away is accepted: %s", (delay, ok) => {
    expect(planTimeline(at("17:50") + delay, 45, at("17:50")).ok).toBe(ok);
  });

  test("seven days are 168 hours across a change of the clocks", () => {
    const startAt = Date.parse("2027-03-10T23:00Z");
    expect(planTimeline(startAt, 7 * 24 * 60, at("17:50"))).toMatchObject({
      timeline: { startAt, endAt: Date.parse("2027-03-17T23:00Z") },
    });
  });
});

describe("the host", () => {
  test("starting early keeps the duration, and a second tap changes nothing", () => {
    expect(startNow(LOBBY, at("18:00"))).toEqual({ ok: true, timeline: LIVE });
    expect(startNow(LIVE, at("18:01"))).toEqual({ ok: true, timeline: LIVE });
  });

  test("cannot start a battle that has ended", () => {
    expect(startNow(FINISHED, at("19:00"))).toEqual(deny("battle_finished"));
    expect(startNow(CANCELLED, at("18:10"))).toEqual(deny("battle_cancelled"));
  });

  test.each([LOBBY, LIVE, CANCELLED])(
    "can cancel a $state battle",
    (timeline) => {
      expect(cancel(timeline)).toEqual({
        ok: true,
        timeline: { ...timeline, state: "cancelled" },
      });
    },
  );

  test("cannot cancel a finished battle", () => {
    expect(cancel(FINISHED)).toEqual(deny("battle_finished"));
  });
});

describe("the clock", () => {
  test.each([
    ["18:04:59.999", "lobby"],
    ["18:05", "live"],
    ["18:49:59.999", "live"],
    ["18:50", "finished"],
    ["23:00", "finished"],
  ])("at %s a battle last seen as a lobby is %s", (time, state) => {
    expect(stateAt(LOBBY, at(time))).toBe(state);
  });

  test("never takes a battle back, even if it is set back", () => {
    expect(stateAt(LIVE, at("17:00"))).toBe("live");
    expect(stateAt(FINISHED, at("18:10"))).toBe("finished");
    expect(stateAt(CANCELLED, at("19:00"))).toBe("cancelled");
  });

  test("next matters at the start, the end and the close of syncing", () => {
    expect([LOBBY, LIVE, FINISHED, CANCELLED].map(nextDeadline)).toEqual([
      at("18:05"),
      at("18:45"),
      at("18:45") + DAY_MS,
      null,
    ]);
  });
});

describe("a battle's time", () => {
  test.each([
    ["is the clock's", LIVE, "18:10", "18:20", "18:20"],
    ["is not before the start", LIVE, "17:55", "17:59", "18:00"],
    ["is not before the latest set", LIVE, "18:20:03", "18:20", "18:20:03"],
    [
      "is after the end, once that has been seen",
      FINISHED,
      "18:10",
      "18:44",
      "18:45:00.001",
    ],
    ["does not jump to a lobby's start", LOBBY, "17:50", "17:55", "17:55"],
  ])("%s", (_, timeline, lastEvent, clock, expected) => {
    expect(battleTime(timeline, at(lastEvent), at(clock))).toBe(at(expected));
  });
});

describe("the end", () => {
  test("only a race that a finisher cut short ended early", () => {
    const timelines = [
      finishEarly(LIVE, at("18:20")),
      FINISHED,
      LIVE,
      CANCELLED,
    ];
    expect(timelines.map((timeline) => endedEarly(timeline, 45))).toEqual([
      true,
      false,
      false,
      false,
    ]);
  });

  test("the first finish ends a race, and a second does not move the end", () => {
    const ended = finishEarly(LIVE, at("18:20"));
    expect(ended).toEqual({ ...FINISHED, endAt: at("18:20") });
    expect(finishEarly(ended, at("18:25"))).toEqual(ended);
  });

  test("a result is final once everyone has reported, or after 24 hours", () => {
    const deadline = at("18:45") + DAY_MS;
    expect(syncUntil(FINISHED)).toBe(deadline);
    expect(isFinal(FINISHED, true, at("18:46"))).toBe(true);
    expect(isFinal(FINISHED, false, deadline - 1)).toBe(false);
    expect(isFinal(FINISHED, false, deadline)).toBe(true);
  });

  test("a cancelled battle is final at once, and a live one never", () => {
    expect(isFinal(CANCELLED, false, at("18:10"))).toBe(true);
    expect(isFinal(LIVE, true, at("18:10"))).toBe(false);
  });
});
