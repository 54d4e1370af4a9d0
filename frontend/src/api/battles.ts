import {
  type BattleDetail,
  battleDetailSchema,
  type BattlePage,
  battlePageSchema,
  type NewBattle,
  type NewSet,
  type SavedSet,
  savedSetSchema,
  type SetEntry,
  setListSchema,
  type Standings,
  standingsSchema,
} from "@workout-battle/core/rules";
import { type Send } from "./http";

export interface BattlesApi {
  list(cursor?: string): Promise<BattlePage>;
  get(battleId: string): Promise<BattleDetail>;
  create(battle: NewBattle): Promise<Standings>;
  join(code: string): Promise<Standings>;
  start(battleId: string): Promise<Standings>;
  cancel(battleId: string): Promise<Standings>;
  reportSynced(battleId: string, isIdle: boolean): Promise<Standings>;
  setsOf(battleId: string, userId: string): Promise<SetEntry[]>;
  saveSet(battleId: string, set: NewSet): Promise<SavedSet>;
  deleteSet(setId: string, deletedAt: string): Promise<Standings>;
}

function pathOf(battleId: string): string {
  return `/battles/${encodeURIComponent(battleId)}`;
}

export function battlesApi(send: Send): BattlesApi {
  // Always JSON: a phone may label an empty body as a form, which the server refuses.
  const post = (
    url: string,
    data: object = {},
    params?: object,
  ): Promise<Standings> =>
    send(standingsSchema, { method: "POST", url, data, params });
  return {
    list: (cursor) =>
      send(battlePageSchema, { url: "/battles", params: { cursor } }),
    get: (id) => send(battleDetailSchema, { url: pathOf(id) }),
    create: (battle) => post("/battles", battle),
    join: (code) => post("/battles/join", { code }),
    start: (id) => post(`${pathOf(id)}/start`),
    cancel: (id) => post(`${pathOf(id)}/cancel`),
    reportSynced: (id, idle) => post(`${pathOf(id)}/synced`, {}, { idle }),
    setsOf: async (id, userId) =>
      (
        await send(setListSchema, {
          url: `${pathOf(id)}/sets`,
          params: { userId },
        })
      ).sets,
    saveSet: (id, data) =>
      send(savedSetSchema, { method: "POST", url: `${pathOf(id)}/sets`, data }),
    deleteSet: (setId, deletedAt) =>
      send(standingsSchema, {
        method: "DELETE",
        url: `/sets/${setId}`,
        params: { deletedAt },
      }),
  };
}
