/** What the search knows of lifters' English.  */
import type { Category, Equipment, Measure } from "../vocabulary";
import type { Role } from "./weights";

/**
 * The library's wording, and the other ways in which lifters write it.
 * Records and queries both pass through this table, in the singular and
 * longest phrase first, so an entry serves every exercise that has the word.
 */
export const SHORTHAND: Record<string, string> = {
  // Equipment
  barbell:
    "bb, olympic bar, bar bell, oly bar, cambered bar, buffalo bar, duffalo bar, fixed bar, straight barbell, free bar, free weight bar, brb, barb, bbell, deadlift bar, power bar, stiff bar, camber bar, bow bar, earthquake bar, bamboo bar, back rack",
  dumbbell:
    "db, dumbell, dumbel, dbell, dumb bell, hand weight, dumb, dmb, dbbl, dumbbel, dumball, dumble, free weight, powerblock",
  kettlebell: "kb, kettle bell, kettle, kettleball, girya, kbell",
  "double kettlebell": "2 kb, 2 kettlebell, two kettlebell, dkb",
  cable:
    "pulley, cable machine, cable station, functional trainer, freemotion, free motion, keiser, bowflex, tonal, cable tower, cable column, d handle, stirrup handle, cable stack, cbl, ez bar cable, ez cable, cable ez bar, cable ez, cable crossover machine, dual pulley, ankle strap, ankle cuff, free motion station, pully",
  machine:
    "mach, mc, lever machine, leverage, selectorized, pin loaded, cybex, technogym, life fitness, precor, matrix, hoist, panatta, nautilus, paramount, icarian, arsenal, atlantis, prime, gym 80, star trac, lifefitness, stack, medx, egym, watson, gym leco, gymleco, hoist roc it, body solid, legend fitness, maschine, machne, mch, selectorised, pin select, weight stack, machine plate, nitro, nitro plus, hammer select, hammer strength select, rogers, primal, pulse fitness, flex fitness, bodymaster, body master, magnum, strive, newtech, mchn, selector, selectorized machine, selectorize, pin machine, stack machine, cam machine",
  "plateloaded machine":
    "plate loaded, hammer strength, hammer machine, hs, hammerstrength, hammer str, plate load, plate machine, pure strength, plate based, plated",
  // Beside these movements "hammer" is the brand of machine, not the grip.
  "plateloaded machine row": "hammer row, plate row",
  "plateloaded machine chest": "hammer chest",
  "plateloaded machine pulldown": "hammer pulldown, hammer pull down",
  "plateloaded machine high": "hammer high",
  "plateloaded machine low": "hammer low",
  "plateloaded machine back": "hammer back",
  "plateloaded machine seated": "hammer seated",
  "plateloaded machine decline": "hammer decline",
  "plateloaded machine lat": "hammer lat",
  "plateloaded machine isolateral": "hammer iso",
  // Some apps call every machine a lever, which gymnasts' levers are not.
  "machine lever": "lever",
  "front lever": "front lever",
  "back lever": "back lever",
  "elbow lever": "elbow lever",
  "long lever": "long lever",
  isolateral: "iso lateral, iso lat, iso, mts, independent arm",
  smith:
    "smith machine, sm, multipower, guided bar, smithmachine, smyth, smith bar, multi power",
  ez: "ez bar, ezbar, e z bar, z bar, w bar, easy bar, curl bar, ez curl bar, sz bar, sz, ez barbell, zigzag bar, easy curl bar, wavy bar, bent bar, curved bar, ezy bar, ezy, e z, curly bar, super curl bar, cambered curl bar",
  trapbar: "trap bar, hex bar, hexbar, diamond bar, open bar",
  "trapbar deadlift": "hex deadlift, tbdl",
  tbar: "t bar",
  vbar: "v bar, v grip, v handle, triangle grip, triangle handle, v attachment, v shaped bar, triangle attachment, triangle bar, v shape, double d, close grip handle, triangle row handle",
  straightbar: "straight bar, flat bar",
  "safety bar barbell":
    "safety bar, ssb, safety squat bar, ss bar, transformer bar, yoke bar",
  band: "resistance band, banded, mini band, theraband, elastic, tube, tubing, resistance tube, loop band, miniband, superband, bungee, with resistance, handle band, mini loop band, thera band, power band, hip circle, booty band, glute band, rubber band, resistance loop, anchored resistance",
  bodyweight:
    "bw, body weight, unweighted, no weight, calisthenic, freehand, bodywt, body wt, no added weight, body only, own weight",
  "medicine ball": "med ball, medball, mb",
  "stability ball":
    "swiss ball, exercise ball, physio ball, yoga ball, gym ball, fitball, fit ball, balance ball, pilates ball, physioball, swissball, gymball, big ball",
  suspension:
    "trx, suspended, suspension trainer, sling trainer, suspension strap, trx strap, suspension training, jungle gym",
  tire: "tyre",
  ghd: "ghb, glute ham developer",
  swissbar:
    "swiss bar, football bar, neutral bar, multigrip bar, multi grip bar, kadillac bar",
  landmine: "land mine, lm, long bar",
  bosu: "bosu ball, balance trainer",
  "sled push": "prowler",
  "sled pull": "prowler pull, prowler drag",
  "sandbag lunge": "bag lunge",
  sandbag: "sand bag, sack, power bag, core bag, weight bag",
  erg: "c2, concept 2, concept ii",
  sliding: "slider, glider, valslide",
  "captain chair":
    "power tower, vkr, dip station, knee raise station, captain seat",
  "double dumbbell": "two dumbbell, 2 dumbbell, 2 db, two db",

  // Muscles
  bicep: "bi, gun, bicep brachii, brachialis, bizep, bic, biscep",
  tricep: "tri, tricep brachii, trizep, tric",
  ab: "abdominal, six pack, 6 pack, sixpack, belly, tummy, rectus abdominis, midsection, stomach, abdomen, abdominis",
  chest: "pec, pectoral, pectoralis, peck",
  delt: "deltoid",
  "rear delt":
    "posterior delt, rear shoulder, back delt, posterior deltoid, post delt, reardelt, rear deltoid, r delt",
  shoulder: "shldr, shld, sholder",
  lat: "latissimus, latissimus dorsi, wing",
  trap: "trapezius",
  quad: "quadricep, vmo, vastus, rectus femoris",
  hamstring: "ham, hammy, hammie,  biceps femoris, posterior chain, hamstr",
  glute:
    "gluteus, booty, butt, bum, buttock, gluteal, glute max, gluteus maximus",
  calf: "calve, gastroc, gastrocnemius, achilles",
  tibialis: "tib, tibia, tibialis anterior, anterior tibialis",
  scapular: "scap, scapula, shoulder blade",
  abduction:
    "abductor, abd, glute med, glute medius, gluteus medius, outer thigh, bad girl, abduct, leg spreader, leg opener, thigh spreader, outer thigh press",
  adduction:
    "adductor, inner thigh, groin, good girl, adduct, hip in, thigh squeeze, inner thigh press, leg closer, thigh closer",
  "upper back": "rhomboid, mid back, middle back, teres",
  "lower chest": "costal",
  "upper chest": "clavicular",
  "lower back": "low back, erector, spinal erector, erector spinae, lumbar",
  "front delt": "anterior delt, anterior deltoid, front deltoid",
  "side delt":
    "medial delt, middle delt, mid delt, medial deltoid, lateral delt, lateral deltoid, side deltoid, side shoulder, middle deltoid",
  "rotator cuff": "infraspinatus, supraspinatus, subscapularis",
  "hip flexor": "iliopsoas",
  oblique: "love handle, side ab",
  forearm: "brachioradialis, fore arm",
  torso: "trunk, spine, thoracic",
  "lower trap": "low trap",

  // Positions and grips
  "single arm":
    "one arm, 1 arm, one hand, single hand, one handed, sa, oa, 1 armed, one armed, single armed, 1 hand, single handed, 1 handed, one side, single side, one sided, 1h, 1a",
  "single leg":
    "one leg, 1 leg, one legged, single legged, sl, 1 legged, one foot, single foot, 1l",
  single: "unilateral, uni, sngl, sgl",
  double: "dual, dbl",
  alternating: "alt, alternate, alternated, alternative, altern, alternately",
  incline: "inc, incl, inclined, inline, 30 degree, 15 degree",
  decline: "dec, decl, declined",
  seated: "sitting, seat, seating",
  lying:
    "laying, supine, lay, laid, face up, lying down, laying down, lying face up",
  kneeling: "knelt, kneel, tall kneeling, full kneeling",
  bent: "bent over, bend over, bentover, bent forward, bending over, bo",
  overhead:
    "oh, over head, ovh, ohd, above head, above the head, over the head, o h",
  reverse: "rev, reversed, rvs, rvrs",
  reversegrip: "reverse grip, rev grip, rg",
  underhand:
    "supinated, under hand, supine grip, under grip, supinate, reverse hand, palm up grip",
  overhand:
    "pronated, over hand, prone grip, over grip, pronate, double overhand, palm down grip",
  close: "narrow, closed",
  "close grip":
    "cg, short grip, small grip, tight grip, c grip, inner grip, inside grip",
  "wide grip": "wg, long grip, outer grip, broad grip",
  "neutral grip":
    "ng, parallel grip, natural grip, palms in, palms facing, semi supinated, semi pronated, neutral handle, palms facing in",
  "behind neck": "btn, behind head, behind the neck, behind the head, bn, bhn",
  "behind back": "behind the body, behind body",
  "stiff leg": "stiff legged",
  "straight leg": "straight legged",
  "chest supported":
    "cs, chest supp, chest sup, chest support, chest pad, chest assisted",
  "touch go": "tng",
  competition: "comp",
  conventional: "conv",
  paused: "pause, ct, count, pausing, long pause, psd",
  power: "pwr",
  assisted:
    "assist, asst, assistance, counterweight, counter weight, self assisted, asist, astd, asstd",
  weighted:
    "wtd, with weight, added weight, weight vest, weighted vest, dip belt, ankle weight, wt, wtg, wgt, with vest, plus weight, extra weight, additional weight",
  plyometric: "plyo, explosive",
  atg: "ass to grass, ass to the grass, a2g",
  side: "lateral, sideways",
  backward: "retro",
  lowtohigh: "low to high, low high, down to up, bottom to top, lo to hi, l2h",
  hightolow:
    "high to low, high low, up to down, top to bottom, top down, hi to lo, h2l",
  mountain: "mtn",
  "high row": "hi row",
  "high cable": "hi cable, upper cable, top cable, high pulley",
  elevated: "raised",
  negative: "neg",
  hold: "isometric, isohold, iso hold, isometric hold, isometry",
  "b stance": "kickstand, staggered stance, staggered, kick stand, bstance",
  distance: "metre, meter, mile, km, yard",
  calorie: "cal, kcal",
  standing: "stnd, stood",
  "cross body": "crossbody, across body, across the body, cross chest, x body",
  "knee over toe": "kot",
  petersen: "peterson",
  "straight arm": "str arm, st arm",
  block: "blk, off block, off the block",
  "palm up": "palms facing up, palm upward",
  "palm down": "palms facing down, palm downward",
  prone: "face down, facedown, lying face down",
  twoarm:
    "two arm, 2 arm, two hand, two handed, 2 hand, double arm, both arm, both hand, bilateral",
  wide: "elbow out, elbow wide, elbow flared, flared elbow",
  "neutral grip cable": "mag grip, mag",
  mid: "middle",
  "low cable": "lower cable, lo cable, bottom cable, low pulley",
  foot: "feet",
  deficit: "defecit, deficite",
  eccentric: "ecc, excentric",
  "heel elevated": "heel raised, heel up, squat wedge, on wedge, raised heel",

  // Movements
  extension: "ext, exten, extention, extn",
  fly: "flye, flie",
  deadlift: "dl, dead lift, dlift, deadlift off floor",
  squat: "sq, sqt, squad, sqat",
  lunge: "lung",
  "reverse lunge": "rear lunge",
  snatch: "sn",
  clean: "cl",
  pallof: "paloff, palloff, palof, pallor, pavlov",
  pullup: "pull up, dead hang pull up, dead hang pullup",
  chinup: "chin up, chin",
  pushup: "push up",
  pressup: "press up",
  situp: "sit up",
  "l sit": "lsit",
  stepup: "step up",
  muscleup: "muscle up",
  pulldown: "pull down, pd, pulldwn, pull dn, pulldn",
  pushdown: "push down, press down, pressdown, pushdwn, push dn",
  hyperextension: "hyper, hyper extension, hypertension, hyperext, hyper ext",
  woodchop:
    "wood chop, wood chopper, woodchopper, lumberjack, wood cutter, woodcutter, wood chopping, chopper",
  rollout: "roll out",
  pullover: "pull over",
  cycling: "bicycling, bicycle ride",
  "chest deck": "pec dec, peck dec, pecdeck, pecdec",
  "skull crusher":
    "skullie, skully, skull crush, skull krusher, head banger, skull breaker, skull dodger",
  "y t w": "ytw, ytwl, ity, iyt, tyi, yti, wyt, twy, ywt, i y t, i t, i ts",
  w: "ws",
  t: "ts",
  y: "ys",
  "external rotation": "ext rotation, ext rot",
  "knee raise": "knee up",
  // On its own, "rowing" is the cardio machine.
  "barbell row": "barbell rowing, bb rowing",
  "bent row": "bo row",
  "dumbbell row": "dumbbell rowing, dbr, db rowing",
  "cable row": "cable rowing",
  "seated row": "seated rowing",
  "upright row": "upright rowing",
  press: "pressing",
  raise: "raising, rise",
  curl: "curling, crl",
  "lat pulldown": "lpd, lat down, latpull",
  "hack squat": "hackenschmidt, hackenschmitt, hackenschmidt squat",
  plank: "pillar bridge, planking, prone bridge, front bridge, hover plank",
  "side plank": "side pillar bridge",
  dislocate: "dislocation, dislocator",
  rotation: "rot",
  thrust: "trust, thrusting",
  "downward dog": "down dog",
  "leg lower": "leg lowering, leg drop",
  "calf press": "calf pressdown, calf pushdown, calf push, calf push down",
  "tricep extension": "tricep curl",
  crossover: "x over, xover",
  "barbell deadlift band":
    "deadlift with band, deadlift against band, dl with band",
  "barbell squat band": "squat with band, squat against band",
  "box squat":
    "squat to bench, squat to a bench, squat to box, squat to a box, bench squat",
  "vertical jump": "abalakov jump, cmj",
  "reverse curl": "curl reverse grip, reverse grip curl",
  pullin: "pull in",
  "wrist roller": "grip roller, hand roller",
  "leg press calf": "sled calf",
  "bicycle crunch": "air bike crunch",
  backpedal: "back pedal, back peddle, backpeddle",
  "straight arm pulldown":
    "lat pull through, lat pullthrough, lat sweep, lat sweeper",
  "chin tuck": "chin tuck",
  "machine chest fly": "pec machine, pectoral machine",
  "toe bar": "toe 2 bar",

  // Initials
  "bench press": "bp, bpress",
  "overhead press": "ohp, shp",
  "romanian deadlift": "rdl, rumanian deadlift",
  "single leg romanian deadlift": "slrdl",
  "stiff leg deadlift": "sldl",
  "snatch grip deadlift": "sgdl",
  "burpee box jump": "bbjo",
  "close grip bench press": "cgbp",
  "bulgarian split squat": "bss, rfess, bgss",
  "rear foot elevated": "rfe",
  "front foot elevated": "ffe",
  "handstand pushup": "hspu, hs push up, hs pushup",

  "ghd situp": "ghdsu",
  "good morning": "gm, goodmorning",
  "calf raise": "plantar flexion, plantarflexion, ankle extension, cal raise",
  "side raise": "shoulder abduction, arm abduction",
  "front raise": "shoulder flexion",
  "bicep curl": "elbow flexion, arm flexion",
  "leg curl": "knee flexion, leg flexion",
  "hanging knee raise": "hkr",
  "hanging leg raise": "hlr",
  "wall ball": "wb, wallball",
  "hang power snatch": "hps, hang ps",
  "clean jerk": "cj",
  "dumbbell bench press": "dbbp, dbp",
  "front squat": "fs, fsq, f squat, f sq, fr squat",
  "back squat": "bs, bsq, b squat, b sq",
  "sumo deadlift": "sdl",
  "handstand walk": "hs walk, hsw",
  "handstand hold": "hs hold",
  "bar muscleup": "bmu, bar mu",
  "ring muscleup": "rmu, ring mu",
  "single arm pullup": "oap, oac",
  "paused bench press": "pbp",
  "incline bench press": "ibp",
  "leg press": "lp",
  "glute ham raise": "glute hamstring raise",
  "power snatch": "psn",
  "push jerk": "pj",
  "chest bar pullup": "c2b",
  "high bar": "hb",
  "high bar squat": "hbbs",
  "low bar squat": "lbbs, lb squat, lb back squat",
  "lying tricep extension": "lte",
  "clean press": "c p",
  "incline dumbbell press": "idp",
  "dumbbell shoulder press": "dbsp",

  // Themes
  pushday: "push day, push workout, push session",
  pullday: "pull day, pull workout, pull session",
  gripstrength: "grip strength, grip training, grip work",
  noequipment:
    "no equipment, without equipment, no gear, no gym, at home, home workout",
  upperbody: "upper body, upper day",
  leg: "lower body, lower day, thigh",
  sbd: "big 3, big three",
  beginner: "newbie, novice, starter, beginner friendly",
  weightlifting:
    "olympic lift, olympic lifting, oly lift, olympic weightlifting",
  crossfit: "wod, metcon",
  cardio:
    "aerobic, endurance, lose weight, weight loss, fat loss, fat burning, burn fat, stamina",
};

/** Words and phrases that join others or describe the session, and name no exercise. */
export const FILLER = `a, an, and, at, for, from, in, of, on, or, the, to, using, with, x, exercise, workout, variation,
  version, attachment, style, degree, deg, angle, work, drill, practice, set, reps, kg, lb, rpe, rir,
  amrap, emom, max, pr, rm, top, heavy, light, medium, easy, warmup, backoff, dropset, superset, myo,
  failure, test, belted, beltless, volume, day, week, regular, normal, standard, basic, traditional,
  optional, gym, home, hiit, tabata, pyramid, circuit, routine, finisher, progression, technique,
  position, each, burnout, thick, cuffed, custom, other, new, old, copy, main, primary, secondary,
  accessory, classic, plain, simple, strength, hypertrophy, left, right, only, round, skill, hard,
  then, into, after, instead, is, it, my, emphasis, controlled, backup, mon, tue, wed, thu, fri, sat,
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, each side, each arm, each leg,
  each hand, per side, per arm, per leg, per hand, both side, no belt, without belt, no strap,
  without strap, no sleeve, without sleeve, no wrap, without wrap, heavy single, top single,
  heavy double, back off, drop set, warm up, cool down, rest pause, myo rep, burn out, cluster set,
  giant set, time under tension, range of motion, full range of motion, full rom, lengthened partial,
  long length partial, bottom half, top half, fat grip, fat gripz, hook grip, left side, right side,
  with belt, belt on, with strap, with sleeve, with wrap, each way, constant tension,
  slow and controlled, back up`;

/** After a movement, these words bring in something that only goes with it. */
export const LINKS = [
  "with",
  "on",
  "to",
  "into",
  "or",
  "off",
  "then",
  "superset",
  "after",
  "instead",
];

/** Categories that work every muscle: whoever types "quads" wants a squat sooner than a run. */
export const GENERAL: Category[] = ["cardio", "full_body"];

/** What goes without saying for a family, so that "supine bench press" is still the bench press. */
export const FAMILY_WORDS: Record<string, string> = {
  bench_press: "lying horizontal",
  incline_press: "bench upper seated",
  decline_press: "bench lower",
  chest_press: "seated bench",
  pulldown: "seated vertical",
  pull_up: "vertical",
  seated_row: "seated horizontal",
  barbell_row: "bent",
  t_bar_row: "bent",
  dumbbell_row: "bent",
  chest_supported_row: "prone incline bench",
  squat: "back",
  leg_press: "seated sled",
  hack_squat: "sled",
  leg_extension: "seated knee",
  hip_thrust: "bench",
  glute_bridge: "lying floor hip",
  hip_abduction: "leg",
  hip_adduction: "leg",
  calf_raise: "heel toe",
  overhead_press: "overhead military strict",
  rear_delt_fly: "reverse",
  preacher_curl: "seated bench",
  hammer_curl: "neutral",
  reverse_curl: "overhand",
  pushdown: "extension",
  overhead_extension: "french",
  skull_crusher: "lying bench extension",
  triceps_kickback: "bent",
  wrist_curl: "seated",
  crunch: "lying",
  lateral_raise: "shoulder",
  face_pull: "rope high",
  shrug: "shoulder",
  leg_curl: "knee",
  hip_extension: "donkey",
  back_extension: "hip",
  split_squat: "lunge",
};

/** Words that fit any exercise that is counted per side. */
export const ONE_SIDED = "single arm alternating";

/** Kinds of training that no record is, so that "calf stretch" finds no calf raise. */
export const NOT_HELD =
  "stretch mobility foam massage smr release cooldown mobilization";

/** What part each word plays. Any other is a detail, or a signature if one family has it. */
export const ROLES: [Role, string][] = [
  [
    "movement",
    `press fly crossover pullover dip pushup planche deadlift snatch clean jerk pull pullup chinup
    muscleup pulldown pushdown row shrug raise lift curl extension hyperextension crusher kickback kick
    squat lunge stepup thrust thruster bridge morning abduction adduction jump hop swing throw toss slam punch
    plank crunch situp rollout twist rotation woodchop bend wiper burpee climb carry walk sprint
    running bike swimming ${NOT_HELD}`,
  ],
  ["equipment", "barbell dumbbell cable machine bodyweight ez"],
  // Equipment that nobody means without saying so.
  [
    "gear",
    `kettlebell smith plateloaded isolateral band trapbar swissbar safety chain rope landmine plate ball bosu rings
    suspension sled strongman`,
  ],
  // "Back" is more often a direction, and "calf" sets a calf raise apart from every other raise.
  [
    "muscle",
    `chest shoulder delt cuff lat trap neck bicep tricep forearm ab oblique core leg quad hamstring glute
    flexor cardio`,
  ],
  // Each names its exercise, though one is a number and the other is in two families.
  ["signature", "21s nordic"],
  // These vary an exercise less than its angle or equipment does.
  [
    "posture",
    "seated lying kneeling single double twoarm alternating vertical wide close neutral overhand paused tempo",
  ],
  // Lifters add these or leave them out without meaning another exercise.
  [
    "minor",
    "standing flat free grip stance bar straightbar handle weighted arm body conventional medicine stability",
  ],
  // One family happens to have these, but they are plain English or anatomy.
  [
    "detail",
    `tibialis lu go slow upward stop point off fixed natural line can range way one three four no total inner
    recovery direction lever reach load loaded get man zone under sport lead ground edge active extended
    modified resisted fat angled focused isolation complex shot technical transition problem wave beat
    lock plane leaning palm mat plus let me door frame snow skin pit quarter pivot inverse bow builder
    pump biased lowering switch rom frontal car i posterior head rolling passive false hover saw human
    transfer e k c j g s inch draw tilt contact figure between anti building loading sun curved trail
    road fan arc lap stroke skip place spot pad focus mixed compound outward cheat king marching harness
    club mill american olympic corner flap depth`,
  ],
];

/** Lifters leave the words of these roles out of a name and still mean it. */
export const SPARE: Role[] = ["equipment", "gear", "muscle", "minor"];

/** A word of one of these roles shows that a text is about training. */
export const GYM_ROLES: Role[] = [
  "signature",
  "movement",
  "equipment",
  "gear",
  "muscle",
];

/** Words that can stand in for each other where the exact one finds less. */
export const NEAR_SYNONYMS = [
  "press push",
  "raise lift",
  "row pull",
  "pull pulldown",
  "twist rotation turn",
  "carry walk",
  "jump hop",
  "crunch situp",
  "front forward",
  "pullup chinup",
  "fly crossover",
  "kickback kick",
  "pushdown pulldown",
  "throw toss",
  "reverse backward",
  "rear backward",
  "run running jog jogging",
  "negative eccentric tempo slow",
  "hyperextension extension",
  "bike cycling",
  "down downward",
  "lying prone",
  "dead deadlift",
  "plate plateloaded",
  "reversegrip underhand",
  "reversegrip reverse",
  "double twoarm",
  "resisted band",
];

/** Words of which an exercise can be only one. */
export const OPPOSITES = [
  "standing seated lying kneeling",
  "flat incline decline",
  "wide close",
  "high low",
  "underhand overhand neutral",
  "front rear",
  "lowtohigh hightolow",
  "single double",
  "single twoarm",
  "internal external",
  "medicine stability",
];

/** What lifters loosely call each kind of equipment. */
export const SIMILAR_EQUIPMENT: Partial<Record<Equipment, string>> = {
  barbell: "bar",
  cable: "machine rope bar",
  "smith machine": "machine barbell",
  "ez bar": "barbell",
  "trap bar": "barbell",
  landmine: "barbell",
  rings: "suspension",
  suspension: "rings",
};

/** The word that points to the records counted in each unit. */
export const UNIT_CLUES: Partial<Record<Measure, string>> = {
  metres: "distance",
  calories: "calorie",
};

/** The ids that answer a word for a kind of workout. */
export const THEMES: Record<string, string> = {
  sbd: "squat bench_press deadlift",
  powerlifting:
    "squat bench_press deadlift paused_barbell_bench_press barbell_sumo_deadlift",
  noequipment: `push_up kneeling_push_up diamond_push_up pike_push_up floor_dip superman bodyweight_squat
    bodyweight_lunge bodyweight_reverse_lunge bodyweight_lateral_lunge pistol_squat jump_squat wall_sit
    glute_bridge single_leg_glute_bridge donkey_kick standing_bodyweight_calf_raise plank side_plank crunch
    bicycle_crunch sit_up v_up lying_leg_raise russian_twist dead_bug bird_dog hollow_body_hold burpee
    bear_crawl jumping_jack high_knees mountain_climber shadow_boxing running walking`,
  posture:
    "cable_face_pull band_pull_apart seated_cable_row wall_slide prone_y_t_w_raise chin_tuck",
  gripstrength: `dead_hang hand_gripper plate_pinch dumbbell_farmers_carry barbell_static_hold
    wrist_roller towel_hang`,
  pushday: `bench_press incline_dumbbell_bench_press overhead_press dumbbell_shoulder_press push_up
    triceps_dip cable_chest_fly dumbbell_lateral_raise cable_triceps_pushdown ez_bar_skull_crusher`,
  pullday: `deadlift pull_up chin_up lat_pulldown barbell_row seated_cable_row single_arm_dumbbell_row
    cable_face_pull dumbbell_shrug dumbbell_biceps_curl dumbbell_hammer_curl`,
  upperbody: `bench_press push_up pull_up lat_pulldown barbell_row seated_cable_row overhead_press
    dumbbell_lateral_raise triceps_dip dumbbell_biceps_curl cable_triceps_pushdown`,
  beginner: `bodyweight_squat dumbbell_goblet_squat leg_press bodyweight_lunge glute_bridge push_up
    kneeling_push_up machine_chest_press lat_pulldown seated_cable_row dumbbell_shoulder_press
    dumbbell_biceps_curl cable_triceps_pushdown plank crunch walking`,
  weightlifting: `barbell_snatch barbell_clean_and_jerk barbell_clean barbell_power_clean
    barbell_power_snatch barbell_split_jerk`,
  crossfit: `barbell_thruster burpee wall_ball box_jump kipping_pull_up toes_to_bar bar_muscle_up
    jump_rope_double_under american_kettlebell_swing barbell_power_clean rowing_machine air_bike`,
  hyrox: `running ski_erg_for_distance sled_push sled_rope_pull burpee_broad_jump
    rowing_machine_for_distance kettlebell_farmers_carry sandbag_walking_lunge wall_ball`,
};
