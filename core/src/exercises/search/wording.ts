/** What the search knows of lifters' English.  */
import type { Equipment, Measure } from "../vocabulary";
import type { Role } from "./weights";

/**
 * The library's wording, and the other ways in which lifters write it.
 * Records and queries both pass through this table, in the singular and
 * longest phrase first, so an entry serves every exercise that has the word.
 */
export const SHORTHAND: Record<string, string> = {
  // Equipment
  barbell:
    "bb, olympic bar, bar bell, oly bar, cambered bar, buffalo bar, duffalo bar, fixed bar",
  dumbbell: "db, dumbell, dumbel, dbell, dumb bell, hand weight",
  kettlebell: "kb, kettle bell, kettle, kettleball, girya, kbell",
  "double kettlebell": "2 kb, 2 kettlebell, two kettlebell, dkb",
  cable:
    "pulley, cable machine, cable station, functional trainer, freemotion, free motion, keiser, bowflex, tonal, cable tower, cable column, d handle, stirrup handle, cable stack",
  machine:
    "mach, mc, lever machine, leverage, selectorized, pin loaded, cybex, technogym, life fitness, precor, matrix, hoist, panatta, nautilus, paramount, icarian, arsenal, atlantis, prime, gym 80, star trac, lifefitness, stack, medx, egym, watson, gym leco, gymleco, hoist roc it, body solid, legend fitness",
  "plateloaded machine": "plate loaded, hammer strength, hammer machine, hs",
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
  isolateral: "iso lateral, iso lat, iso, mts",
  smith: "smith machine, sm, multipower, guided bar",
  ez: "ez bar, ezbar, e z bar, z bar, w bar, easy bar, curl bar, ez curl bar, sz bar, sz, ez barbell, zigzag bar, easy curl bar",
  trapbar: "trap bar, hex bar, hexbar",
  "trapbar deadlift": "hex deadlift, tbdl",
  tbar: "t bar",
  vbar: "v bar, v grip, v handle, triangle grip, triangle handle, v attachment, v shaped bar, triangle attachment, triangle bar",
  straightbar: "straight bar, flat bar",
  "safety bar barbell": "safety bar, ssb, safety squat bar",
  band: "resistance band, banded, mini band, theraband, elastic, tube, tubing, resistance tube, loop band, miniband, superband, bungee, with resistance, handle band, mini loop band",
  bodyweight: "bw, body weight, unweighted, no weight, calisthenic, freehand",
  "medicine ball": "med ball, medball, mb",
  "stability ball":
    "swiss ball, exercise ball, physio ball, yoga ball, gym ball, fitball, fit ball, balance ball, pilates ball",
  suspension:
    "trx, suspended, suspension trainer, sling trainer, suspension strap",
  tire: "tyre",
  ghd: "ghb, glute ham developer",
  "swiss bar": "football bar, multi grip bar, kadillac bar",
  landmine: "land mine, lm, long bar",
  bosu: "bosu ball, balance trainer",
  sled: "prowler",
  "sandbag lunge": "bag lunge",
  sandbag: "sand bag, sack, power bag, core bag, weight bag",
  erg: "c2, concept 2, concept ii",
  sliding: "slider, glider, valslide",
  "captain chair": "power tower, vkr",

  // Muscles
  bicep: "bi, gun, bicep brachii, brachialis",
  tricep: "tri, tricep brachii",
  ab: "abdominal, six pack, 6 pack, sixpack, belly, tummy, rectus abdominis, midsection, stomach",
  chest: "pec, pectoral, pectoralis, peck",
  delt: "deltoid",
  "rear delt": "posterior delt, rear shoulder, back delt, posterior deltoid",
  shoulder: "shldr",
  lat: "latissimus, latissimus dorsi, wing",
  trap: "trapezius",
  quad: "quadricep, vmo, vastus, rectus femoris",
  hamstring: "ham, hammy, hammie,  biceps femoris, posterior chain",
  glute:
    "gluteus, booty, butt, bum, buttock, gluteal, glute max, gluteus maximus",
  calf: "calve, gastroc, gastrocnemius, achilles",
  tibiali: "tib, tibia, tibialis anterior, anterior tibialis",
  scapular: "scap, scapula, shoulder blade",
  abduction:
    "abductor, abd, glute med, glute medius, gluteus medius, outer thigh, bad girl",
  adduction: "adductor, inner thigh, groin, good girl",
  "upper back": "rhomboid, mid back, middle back, teres",
  "lower chest": "costal",
  "upper chest": "clavicular",
  "lower back": "low back, erector, spinal erector, erector spinae, lumbar",
  "front delt": "anterior delt, anterior deltoid",
  "side delt": "medial delt, middle delt, mid delt, medial deltoid",
  "rotator cuff": "infraspinatus, supraspinatus, subscapularis",
  "hip flexor": "iliopsoas",
  oblique: "love handle, side ab",
  forearm: "brachioradialis, fore arm",
  torso: "trunk, spine, thoracic",

  // Positions and grips
  "single arm":
    "one arm, 1 arm, one hand, single hand, one handed, sa, oa, 1 armed, one armed, single armed, 1 hand, single handed, 1 handed",
  "single leg": "one leg, 1 leg, one legged, single legged, sl, 1 legged",
  single: "unilateral, uni",
  double: "dual, two arm, 2 arm, bilateral, dbl",
  alternating: "alt, alternate, alternated",
  incline: "inc, incl, inclined",
  decline: "dec, decl, declined",
  seated: "sitting, sat, seat",
  lying: "laying, supine, lay, laid",
  kneeling: "knelt",
  bent: "bent over, bend over, bentover",
  overhead: "oh, over head",
  reverse: "rev, reversed",
  "reverse underhand grip": "reverse grip",
  underhand: "supinated, under hand, supine grip, under grip",
  overhand: "pronated, over hand, prone grip, over grip",
  close: "narrow, closed",
  "close grip": "cg, short grip, small grip, tight grip",
  "wide grip": "wg, long grip",
  "neutral grip": "ng, parallel grip, natural grip, palms in, palms facing",
  "behind neck": "btn, behind head, behind the neck, behind the head",
  "behind back": "behind the body, behind body",
  "stiff leg": "stiff legged",
  "straight leg": "straight legged",
  "chest supported": "cs",
  "touch go": "tng",
  competition: "comp",
  conventional: "conv",
  paused: "pause, ct, count, pausing",
  power: "pwr",
  assisted: "assist, asst, assistance, counterweight",
  weighted:
    "wtd, with weight, added weight, weight vest, weighted vest, dip belt, ankle weight",
  plyometric: "plyo, explosive",
  atg: "ass to grass, ass to the grass",
  side: "lateral, sideways",
  backward: "retro",
  lowtohigh: "low to high, low high, down to up, bottom to top, lo to hi, l2h",
  hightolow:
    "high to low, high low, up to down, top to bottom, top down, hi to lo, h2l",
  mountain: "mtn",
  "high row": "hi row",
  "high cable": "hi cable",
  elevated: "raised",
  negative: "neg",
  hold: "isometric, isohold, iso hold",
  "b stance": "kickstand, staggered stance, staggered",
  distance: "metre, meter, mile, km, yard",
  calorie: "cal, kcal",

  // Movements
  extension: "ext, exten, extention, extn",
  fly: "flye, flie",
  deadlift: "dl, dead lift",
  squat: "sq",
  lunge: "lung",
  snatch: "sn",
  clean: "cl",
  pallof: "paloff",
  pullup: "pull up",
  chinup: "chin up",
  pushup: "push up",
  pressup: "press up",
  situp: "sit up",
  "l sit": "lsit",
  stepup: "step up",
  muscleup: "muscle up",
  pulldown: "pull down, pd",
  pushdown: "push down, press down, pressdown",
  hyperextension: "hyper, hyper extension",
  woodchop:
    "wood chop, wood chopper, woodchopper, lumberjack, wood cutter, woodcutter",
  rollout: "roll out",
  pullover: "pull over",
  cycling: "bicycling, bicycle ride",
  "chest deck": "pec dec, peck dec, pecdeck, pecdec",
  "skull crusher": "skullie, skully",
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

  // Initials
  "bench press": "bp, bpress",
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
  "handstand pushup": "hspu, hs push up, hs pushup",

  "good morning": "gm",
  "calf raise": "plantar flexion, plantarflexion, ankle extension, cal raise",
  "side raise": "shoulder abduction, arm abduction",
  "front raise": "shoulder flexion",
  "bicep curl": "elbow flexion, arm flexion",
  "leg curl": "knee flexion, leg flexion",
  "hanging knee raise": "hkr",
  "hanging leg raise": "hlr",
  "wall ball": "wb, wallball",
  "hang power snatch": "hps",
  "clean jerk": "cj",
  "dumbbell bench press": "dbbp, dbp",
  "front squat": "fs, fsq",
  "back squat": "bs, bsq",
  "sumo deadlift": "sdl",
  "handstand walk": "hs walk, hsw",
  "handstand hold": "hs hold",
  "bar muscleup": "bmu",
  "ring muscleup": "rmu",
  "single arm pullup": "oap, oac",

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

/** Words that join others or describe the session, and name no exercise. */
export const FILLER = `a an and at for from in of on or the to using with x
  exercise workout variation version attachment style degree deg angle work drill practice
  set reps kg lb rpe rir amrap emom max pr rm top heavy light medium easy
  warmup backoff dropset superset myo failure test belted beltless volume day week
  regular normal standard basic traditional optional gym home hiit tabata pyramid circuit routine
  finisher progression technique position`;

/** Words that fit any exercise that is counted per side. */
export const ONE_SIDED = "single alternating";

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
    plank hold crunch situp rollout twist rotation woodchop bend wiper burpee climb carry walk sprint
    running bike swimming ${NOT_HELD}`,
  ],
  [
    "equipment",
    `barbell dumbbell kettlebell cable machine smith plateloaded isolateral bodyweight band ez trapbar
    landmine plate ball bosu rings suspension sled strongman`,
  ],
  // "Back" is more often a direction, and "calf" sets a calf raise apart from every other raise.
  [
    "muscle",
    `chest shoulder delt cuff lat trap neck bicep tricep forearm ab oblique core leg quad hamstring glute
    flexor tibialis cardio`,
  ],
  // The one number that names an exercise.
  ["signature", "21s"],
  // These vary an exercise less than its grip, angle or equipment does.
  ["posture", "seated lying kneeling single vertical"],
  // Lifters add these or leave them out without meaning another exercise.
  [
    "minor",
    "standing flat grip stance bar straightbar handle weighted overhand arm body conventional medicine stability",
  ],
  // One family happens to have these, but they are plain English.
  [
    "detail",
    `go slow upward stop point off fixed free natural line can range way one three four no total reach
    load loaded get man zone under sport lead ground edge active extended modified resisted fat angled
    focused isolation complex shot technical transition problem wave beat lock plane leaning palm`,
  ],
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
  "reverse rear backward",
  "negative eccentric tempo slow",
  "hyperextension extension",
  "bike cycling",
  "down downward",
  "lying prone",
];

/** Words of which an exercise can be only one. */
export const OPPOSITES = [
  "standing seated lying kneeling",
  "flat incline decline",
  "wide close",
  "high low",
  "lowtohigh hightolow",
  "single double",
  "internal external",
  "medicine stability",
];

/** What lifters loosely call each kind of equipment. */
export const SIMILAR_EQUIPMENT: Partial<Record<Equipment, string>> = {
  barbell: "bar",
  cable: "machine rope",
  machine: "lever",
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
