import {
  type BattleDetail,
  battleDetailSchema,
  type BattlePage,
  battlePageSchema,
  type BattlePlan,
  type Invite,
  inviteSchema,
  type NewBattle,
  type NewSet,
  type SavedSet,
  savedSetSchema,
  type SetEntry,
  setListSchema,
  type Standings,
  standingsSchema,
} from "@workout-battle/core/rules";
import { noContent, type Send } from "./http";

export interface BattlesApi {
  list(cursor?: string): Promise<BattlePage>;
  get(battleId: string): Promise<BattleDetail>;
  create(battle: NewBattle): Promise<Standings>;
  join(code: string): Promise<Standings>;
  start(battleId: string): Promise<Standings>;
  cancel(battleId: string): Promise<Standings>;
  edit(battleId: string, plan: BattlePlan): Promise<Standings>;
  removeParticipant(battleId: string, userId: string): Promise<unknown>;
  invite(code: string): Promise<Invite>;
  reportSynced(battleId: string): Promise<Standings>;
  setsOf(battleId: string, userId: string): Promise<SetEntry[]>;
  saveSet(battleId: string, set: NewSet): Promise<SavedSet>;
  deleteSet(setId: string, deletedAt: string): Promise<Standings>;
}

function pathOf(battleId: string): string {
  return `/battles/${encodeURIComponent(battleId)}`;
}

export function battlesApi(send: Send): BattlesApi {
  // Always JSON: a phone may label an empty body as a form, which the server refuses.
  const post = (url: string, data: object = {}): Promise<Standings> =>
    send(standingsSchema, { method: "POST", url, data });
  return {
    list: (cursor) =>
      send(battlePageSchema, { url: "/battles", params: { cursor } }),
    get: (id) => send(battleDetailSchema, { url: pathOf(id) }),
    create: (battle) => post("/battles", battle),
    join: (code) => post("/battles/join", { code }),
    start: (id) => post(`${pathOf(id)}/start`),
    cancel: (id) => post(`${pathOf(id)}/cancel`),
    edit: (id, data) =>
      send(standingsSchema, { method: "PATCH", url: pathOf(id), data }),
    removeParticipant: (id, userId) =>
      send(noContent, {
        method: "DELETE",
        url: `${pathOf(id)}/participants/${encodeURIComponent(userId)}`,
      }),
    invite: (code) =>
      send(inviteSchema, { url: `/invites/${encodeURIComponent(code)}` }),
    reportSynced: (id) => post(`${pathOf(id)}/synced`),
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
