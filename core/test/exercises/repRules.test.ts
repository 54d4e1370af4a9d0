import { describe, expect, it } from "vitest";
import { exercises } from "../../src/exercises/library";
import { offenders } from "./offenders";

/** What rivals argue over, the names that raise it, and the words that settle it. */
const ARGUMENTS: [over: string, names: RegExp, settledBy: RegExp][] = [
  [
    "a kip",
    /^(?!jumping|negative|scapular).*(pull-up|chin-up|muscle-up|handstand push-up|-to-bar|-to-elbows)$/i,
    /no kip|a kip allowed/,
  ],
  [
    "a bounce",
    /^(?!.*pin).*((barbell|smith machine|bar) bench press|floor press)|^bench press$/i,
    /no bounce|for one second/,
  ],
  [
    "a bench's angle",
    /incline (barbell|dumbbell|smith machine|cable) (bench press|chest)/i,
    /\d+ to \d+ degrees/,
  ],
  [
    "hitching and straps",
    /^(?!.*(romanian|stiff|clean|high pull)).*(barbell|bar|axle|smith machine) (\w+ )?(deadlift|rack pull|block pull)/i,
    /no hitching.*straps/,
  ],
  [
    "a swing",
    /lat pulldown|seated (cable|machine|band) row$/i,
    /no swing|ribs/,
  ],
  ["a row's lean", /bent-over .*row/i, /45 degrees or lower/],
  ["a hip thrust's depth", /hip thrust/i, /within a fist/],
  [
    "a press-out",
    /(jerk|snatch|snatch balance|long cycle)$(?<!muscle snatch)/i,
    /no press-out/,
  ],
  [
    "the height of a box, pin or block",
    /\bbox\b|step-(up|down)|\bpin\b|\bblock\b|anderson|rack pull|deficit (barbell|dumbbell|handstand)/i,
    /knee-high|agreed|level or lower|kneecaps/,
  ],
  [
    "how far a jump or throw goes",
    /(broad|vertical|frog|skater) jump|hurdle|wall ball|toss|stone lift|ball (\w+ )?(throw|pass)$(?<!sit-up throw)/i,
    /agreed|body length/,
  ],
  [
    "how wide is wide",
    /(wide|close|narrow|snatch)-(grip|stance)/i,
    /shoulder|hip width|rings|widest/,
  ],
  [
    "which way the palms face",
    /^(neutral|reverse)-grip (?!machine)|^reverse (barbell|dumbbell|cable|EZ bar) /i,
    /palms?\b/,
  ],
  ["how slow is slow", /^(negative|tempo|eccentric|nordic)/i, /three seconds/],
  ["how long a pause is", /^paused/i, /one second/],
  ["how much help is allowed", /assisted|gripper/i, /agreed/],
  [
    "the body's angle on straps",
    /^(suspension|ring) .*(row|fly|biceps curl|triceps extension|face pull)$/i,
    /agreed angle/,
  ],
];

describe("rep rules", () => {
  it.each(ARGUMENTS)("settle %s", (_over, names, settledBy) => {
    expect(exercises.some(({ name }) => names.test(name))).toBe(true);
    expect(
      offenders(
        ({ name, repRule }) => names.test(name) && !settledBy.test(repRule),
      ),
    ).toEqual([]);
  });

  it("use no word that each rival judges for themselves", () => {
    expect(
      offenders(({ repRule }) =>
        /under control|\bnears?\b the|motionless|well (outside|ahead)/.test(
          repRule,
        ),
      ),
    ).toEqual([]);
  });

  it("count calories on one make of machine, since makes differ", () => {
    expect(
      offenders(
        ({ unit, repRule }) =>
          unit?.measure === "calories" && !repRule.includes("agreed make"),
      ),
    ).toEqual([]);
  });
});
