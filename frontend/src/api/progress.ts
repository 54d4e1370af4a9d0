import {
  type Progress,
  progressSchema,
  type SetEntry,
  setListSchema,
} from "@workout-battle/core/rules";
import { type Send } from "./http";

export interface ProgressApi {
  of(exerciseId: string): Promise<Progress>;
  lastSets(): Promise<SetEntry[]>;
}

export function progressApi(send: Send): ProgressApi {
  return {
    of: (exerciseId) =>
      send(progressSchema, { url: "/progress", params: { exerciseId } }),
    lastSets: async () =>
      (await send(setListSchema, { url: "/progress/last-sets" })).sets,
  };
}
