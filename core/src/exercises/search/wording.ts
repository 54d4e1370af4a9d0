/** What the search knows of lifters' English.  */
import type { Category, Equipment, Measure } from "../vocabulary";
import type { Role } from "./weights";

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
