import { type Exercise } from "@workout-battle/core";

function withoutEquipment({ name, equipment }: Exercise): string {
  const rest = name.replace(new RegExp(`(^| )${equipment} `, "i"), "$1");
  return rest.charAt(0).toUpperCase() + rest.slice(1);
}

/** Names for a narrow tab: "Back squat" for "Barbell back squat", unless two would then read alike. */
export function shortNames(exercises: readonly Exercise[]): string[] {
  const names = exercises.map(withoutEquipment);
  return exercises.map((exercise) => {
    const short = withoutEquipment(exercise);
    return names.indexOf(short) === names.lastIndexOf(short)
      ? short
      : exercise.name;
  });
}
