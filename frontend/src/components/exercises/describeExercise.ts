import { type Exercise, getExercise } from "@workout-battle/core";
import { labelOf } from "./labels";

const standIns = new Map<string, Exercise>();

/** The library's record, or a stand-in that keeps a battle made by a newer app playable. */
export function describeExercise(id: string): Exercise {
  const known = getExercise(id) ?? standIns.get(id);
  if (known) return known;
  const name = labelOf(id);
  const standIn: Exercise = {
    id,
    name,
    category: "full_body",
    equipment: "other",
    tutorialQuery: name.toLowerCase(),
    aliases: [],
    primaryMuscles: [],
    secondaryMuscles: [],
    family: id,
    popularity: 1,
    // The one load that takes both a weight and a blank.
    load: "added",
    perSide: false,
    repRule: "Update the app to see what makes a rep count.",
  };
  standIns.set(id, standIn);
  return standIn;
}
