import { type Exercise, type Muscle } from "@workout-battle/core";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type {
  default as BodyDrawing,
  Slug,
} from "react-native-body-highlighter";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { useTextScale } from "@/theme/useTextScale";
import { Text } from "@/components/Text";
import { labelOf } from "./labels";

const SIDES = ["front", "back"] as const;
type Side = (typeof SIDES)[number];
const SCALE = 0.5;
/** The height of a figure, and the width of two, at that scale. */
const FIGURES_SIZE = 200;
const LEGEND_WIDTH = 110;

/** The drawing is coarser than the library, so a deep muscle lights the region over it. */
const REGIONS: Record<Muscle, { slug: Slug; only?: Side }> = {
  chest: { slug: "chest" },
  "front delts": { slug: "deltoids", only: "front" },
  "side delts": { slug: "deltoids" },
  "rear delts": { slug: "deltoids", only: "back" },
  "rotator cuff": { slug: "deltoids", only: "back" },
  lats: { slug: "upper-back" },
  traps: { slug: "trapezius" },
  "upper back": { slug: "upper-back" },
  "lower back": { slug: "lower-back" },
  biceps: { slug: "biceps" },
  triceps: { slug: "triceps" },
  forearms: { slug: "forearm" },
  abs: { slug: "abs" },
  obliques: { slug: "obliques" },
  quads: { slug: "quadriceps" },
  hamstrings: { slug: "hamstring" },
  glutes: { slug: "gluteal" },
  adductors: { slug: "adductors" },
  abductors: { slug: "gluteal" },
  "hip flexors": { slug: "adductors", only: "front" },
  calves: { slug: "calves" },
  tibialis: { slug: "tibialis" },
  neck: { slug: "neck" },
};

// The drawing brings its own dark fill, so every part is given a colour.
const ALL_SLUGS: readonly Slug[] = [
  ...new Set(Object.values(REGIONS).map(({ slug }) => slug)),
  "ankles",
  "feet",
  "hair",
  "hands",
  "head",
  "knees",
];

function covers(muscles: readonly Muscle[], slug: Slug, side: Side): boolean {
  return muscles.some((muscle) => {
    const region = REGIONS[muscle];
    return region.slug === slug && (region.only ?? side) === side;
  });
}

type Props = {
  exercise: Exercise;
  /** The drawings load with the sheet. Their room is kept while they are on the way. */
  Body: typeof BodyDrawing | undefined;
  isLoading: boolean;
};

export function MuscleMap({ exercise, Body, isLoading }: Props): ReactElement {
  const { colors, ground } = useTheme();
  const textScale = useTextScale();
  const groups = [
    { label: "Primary", muscles: exercise.primaryMuscles, color: colors.text },
    {
      label: "Secondary",
      muscles: exercise.secondaryMuscles,
      color: colors.faint,
    },
  ].filter(({ muscles }) => muscles.length > 0);

  return (
    <View style={[styles.panel, ground.panel]}>
      <View
        aria-hidden
        testID="muscle-drawings"
        style={[styles.figures, isLoading && styles.keptRoom]}
      >
        {Body &&
          SIDES.map((side) => (
            <Body
              key={side}
              side={side}
              scale={SCALE}
              border="none"
              data={ALL_SLUGS.map((slug) => ({
                slug,
                color:
                  groups.find(({ muscles }) => covers(muscles, slug, side))
                    ?.color ?? colors.track,
              }))}
            />
          ))}
      </View>
      <View style={[styles.legend, { flexBasis: LEGEND_WIDTH * textScale }]}>
        {groups.map(({ label, muscles, color }) => (
          <View key={label} accessible style={styles.group}>
            <View style={styles.key}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="label">{label}</Text>
            </View>
            <Text variant="compact">{labelOf(muscles.join(", "))}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
  },
  figures: { flexDirection: "row", pointerEvents: "none" },
  keptRoom: { width: FIGURES_SIZE, height: FIGURES_SIZE },
  legend: { flexGrow: 1, gap: SPACE.md },
  group: { gap: SPACE.xs },
  key: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
