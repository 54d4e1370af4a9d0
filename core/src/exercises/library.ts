import records from "./exercises.json";
import type { Exercise } from "./schema";

const TUTORIAL_SEARCH = "https://www.youtube.com/results?search_query=";

/** Every record. JSON has no literal types; the schema test backs this cast. */
export const exercises = records as readonly Exercise[];

let exercisesById: Map<string, Exercise> | undefined;

/** Undefined for an id from a newer library, which callers must be able to show. */
export function getExercise(id: string): Exercise | undefined {
  exercisesById ??= new Map(
    exercises.map((exercise) => [exercise.id, exercise]),
  );
  return exercisesById.get(id);
}

/** The other exercises of the same movement, common ones first. */
export function variationsOf(exercise: Exercise): Exercise[] {
  return exercises
    .filter(
      ({ id, family }) => family === exercise.family && id !== exercise.id,
    )
    .sort((a, b) => b.popularity - a.popularity);
}

export function tutorialUrl(exercise: Pick<Exercise, "tutorialQuery">): string {
  return TUTORIAL_SEARCH + encodeURIComponent(exercise.tutorialQuery);
}
