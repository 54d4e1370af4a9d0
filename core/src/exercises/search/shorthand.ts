import { singularWords } from "./words";

/**
 * The library's wording, and the other ways in which lifters write it.
 * Records and queries both pass through this table, in the singular and
 * longest phrase first, so an entry serves every exercise that has the word.
 */
const SHORTHAND: Record<string, string> = {
  // Equipment
  barbell: "bb, olympic bar, bar bell",
  dumbbell: "db, dumbell, dumbel, dbell, dumb bell",
  kettlebell: "kb, kettle bell, kettle, kettleball",
  cable: "pulley, cable machine, cable station, functional trainer, freemotion",
  machine:
    "mach, mc, lever machine, leverage, selectorized, pin loaded, cybex, technogym, life fitness, precor, matrix, hoist, panatta",
  "plateloaded machine": "plate loaded, hammer strength, hammer machine, hs",
  // Beside these movements "hammer" is the brand of machine, not the grip.
  "plateloaded machine row": "hammer row",
  "plateloaded machine chest": "hammer chest",
  "plateloaded machine pulldown": "hammer pulldown",
  isolateral: "iso lateral, iso lat, iso, mts",
  smith: "smith machine, sm, multipower",
  ez: "ez bar, ezbar, e z bar, z bar, w bar, easy bar, curl bar, ez curl bar, sz bar, sz, ez barbell",
  trapbar: "trap bar, hex bar, hexbar",
  "trapbar deadlift": "hex deadlift",
  tbar: "t bar",
  vbar: "v bar, v grip, v handle, triangle grip, triangle handle",
  straightbar: "straight bar, flat bar",
  "safety bar": "ssb, safety squat bar",
  band: "resistance band, banded, mini band, theraband, elastic",
  bodyweight: "bw, body weight, unweighted, no weight",
  "medicine ball": "med ball, medball, mb",
  "stability ball":
    "swiss ball, exercise ball, physio ball, yoga ball, gym ball",
  suspension: "trx, suspended, suspension trainer",
  tire: "tyre",
  ghd: "ghb, glute ham developer",

  // Muscles
  bicep: "bi",
  tricep: "tri",
  ab: "abdominal",
  chest: "pec, pectoral",
  delt: "deltoid",
  "rear delt": "posterior delt, rear shoulder",
  shoulder: "shldr",
  lat: "latissimus",
  trap: "trapezius",
  quad: "quadricep",
  hamstring: "ham, hammy",
  glute: "gluteus, booty",
  calf: "calve",
  tibiali: "tib",
  scapular: "scap, scapula",
  abduction: "abductor, abd",
  adduction: "adductor",

  // Positions and grips
  "single arm": "one arm, 1 arm, one hand, single hand, one handed, sa, oa",
  "single leg": "one leg, 1 leg, one legged, single legged, sl",
  single: "unilateral, uni",
  double: "dual, two arm, 2 arm, bilateral",
  alternating: "alt, alternate, alternated",
  incline: "inc, incl, inclined",
  decline: "dec, decl, declined",
  seated: "sitting",
  lying: "laying, supine",
  bent: "bent over, bend over, bentover",
  overhead: "oh, over head",
  reverse: "rev, reversed",
  "reverse grip": "underhand, supinated",
  overhand: "pronated",
  close: "narrow, closed",
  "close grip": "cg, short grip, small grip, tight grip",
  "wide grip": "wg, long grip",
  "neutral grip": "ng, parallel grip",
  "behind neck": "btn, behind head",
  "stiff leg": "stiff legged",
  "straight leg": "straight legged",
  "chest supported": "cs",
  "touch go": "tng",
  competition: "comp",
  conventional: "conv",
  paused: "pause, ct, count",
  power: "pwr",
  assisted: "assist, asst",
  weighted: "wtd",
  plyometric: "plyo",
  atg: "ass to grass",
  side: "lateral",

  // Movements
  extension: "ext, exten",
  fly: "flye",
  deadlift: "dl, dead lift",
  squat: "sq",
  snatch: "sn",
  clean: "cl",
  pallof: "paloff",
  pullup: "pull up",
  chinup: "chin up",
  pushup: "push up",
  pressup: "press up",
  situp: "sit up",
  stepup: "step up",
  muscleup: "muscle up",
  pulldown: "pull down, pd",
  pushdown: "push down, press down, pressdown",
  hyperextension: "hyper, hyper extension",
  woodchop: "wood chop, wood chopper, woodchopper",
  rollout: "roll out",
  "external rotation": "ext rotation, ext rot",
  "knee raise": "knee up",
  // On its own, "rowing" is the cardio machine.
  "barbell row": "barbell rowing",
  "dumbbell row": "dumbbell rowing",
  "cable row": "cable rowing",
  "seated row": "seated rowing",
  "upright row": "upright rowing",

  // Initials
  "bench press": "bp",
  "overhead press": "ohp",
  "romanian deadlift": "rdl",
  "single leg romanian deadlift": "slrdl",
  "stiff leg deadlift": "sldl",
  "snatch grip deadlift": "sgdl",
  "burpee box jump": "bbjo",
  "close grip bench press": "cgbp",
  "bulgarian split squat": "bss, rfess",
  "rear foot elevated": "rfe",
  "front foot elevated": "ffe",
  "handstand pushup": "hspu",
  "kettlebell swing": "kbs",
  "good morning": "gm",
};

/** Words that join others or describe the session, and name no exercise. */
const FILLER = new Set(
  singularWords(
    `a an and at for from in of on or the to using w with x
    exercise workout variation version attachment style degree deg
    set reps kg lb rpe rir amrap emom max pr rm top heavy light medium
    warmup backoff dropset superset myo failure test belted beltless volume day week
    regular normal standard basic traditional optional gym home`,
  ),
);

type Rewrite = { from: string[]; to: string[] };

let rewritesByFirstWord: Map<string, Rewrite[]> | undefined;

function rewrites(): Map<string, Rewrite[]> {
  if (rewritesByFirstWord) return rewritesByFirstWord;
  const longestFirst = Object.entries(SHORTHAND)
    .flatMap(([wording, others]) =>
      others.split(",").map((other) => ({
        from: singularWords(other),
        to: wording.split(" "),
      })),
    )
    .sort((a, b) => b.from.length - a.from.length);
  const grouped = new Map<string, Rewrite[]>();
  for (const rewrite of longestFirst) {
    const first = rewrite.from[0] ?? "";
    grouped.set(first, [...(grouped.get(first) ?? []), rewrite]);
  }
  rewritesByFirstWord = grouped;
  return grouped;
}

/** Every phrase that the table understands, so that slips in them are forgiven too. */
export function shorthandPhrases(): string[][] {
  const all = [...rewrites().values()].flat();
  return [...all.map(({ from }) => from), ...[...FILLER].map((word) => [word])];
}

/** Singular words in the library's wording, without filler or repeats. */
export function toTerms(words: readonly string[]): string[] {
  const terms = new Set<string>();
  for (let at = 0; at < words.length;) {
    const word = words[at] ?? "";
    const start = at;
    const rewrite = rewrites()
      .get(word)
      ?.find(({ from }) => from.every((part, i) => words[start + i] === part));
    if (rewrite) rewrite.to.forEach((term) => terms.add(term));
    else if (!FILLER.has(word)) terms.add(word);
    at += rewrite?.from.length ?? 1;
  }
  return [...terms];
}
