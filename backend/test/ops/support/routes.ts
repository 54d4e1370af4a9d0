import { randomUUID } from "node:crypto";
import {
  type Answer,
  type Client,
  newBattle,
  newSet,
} from "../../support/client";
import { at, type Duel, liveDuel, type TestServer } from "../../support/server";

export interface Scene extends Duel {
  /** Ann's set. */
  setId: string;
}

/** Ann's live battle against Bo, with one set each. */
export async function setScene(server?: TestServer): Promise<Scene> {
  const duel = await liveDuel({}, server);
  const { set } = await duel.ann.log(duel.id, 100, 5);
  await duel.bo.log(duel.id, 60, 5);
  return { ...duel, setId: set.id };
}

export interface RequestParts {
  /** What fills the path's first parameter, and its second. */
  id?: string;
  userId?: string;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
}

/** A well-formed request to every route, aimed at Ann's battle and set where it names one. */
export const REQUESTS = {
  "GET /health": () => ({}),
  "GET /config": () => ({}),
  "POST /auth/google": () => ({ body: { idToken: "a.b.c", nonce: "once" } }),
  "POST /auth/local": () => ({
    body: {
      deviceKey: randomUUID(),
      displayName: "Ann",
      deviceId: randomUUID(),
    },
  }),
  "POST /auth/local/remembered": () => ({ body: { deviceKey: randomUUID() } }),
  "GET /invites/{code}": ({ code }) => ({ id: code }),
  "POST /auth/sign-out": () => ({
    body: { idle: true, deviceId: randomUUID() },
  }),
  "GET /me": () => ({}),
  "PATCH /me": () => ({ body: { displayName: "Renamed", unit: "lb" } }),
  "DELETE /me": () => ({}),
  "POST /me/entitlement": () => ({ body: { productId: "premium_yearly" } }),
  "GET /progress": () => ({ query: { exerciseId: "bench_press" } }),
  "GET /progress/last-sets": () => ({}),
  "POST /battles": () => ({
    body: newBattle({
      mode: "first_to_finish",
      targets: { bench_press: { sets: 3, minReps: 5, minWeightKg: 40 } },
      repsOnly: false,
    }),
  }),
  "POST /battles/join": () => ({ body: { code: "000000" } }),
  "GET /battles": () => ({ query: { cursor: "" } }),
  "GET /battles/{id}": ({ id }) => ({ id }),
  "PATCH /battles/{id}": ({ id }) => {
    const { id: _, ...plan } = newBattle({ repsOnly: false });
    return { id, body: plan };
  },
  "DELETE /battles/{id}/participants/{userId}": ({ id, ann }) => ({
    id,
    userId: ann.id,
  }),
  "POST /battles/{id}/start": ({ id }) => ({ id }),
  "POST /battles/{id}/cancel": ({ id }) => ({ id }),
  "POST /battles/{id}/synced": ({ id }) => ({ id }),
  "POST /battles/{id}/sets": ({ id }) => ({
    id,
    body: newSet(50, 5, {
      loggedAt: at("18:00"),
      deletedAt: undefined,
      replaces: undefined,
      replacesLoggedAt: at("18:00"),
    }),
  }),
  "GET /battles/{id}/sets": ({ id, ann }) => ({
    id,
    query: { userId: ann.id },
  }),
  "DELETE /sets/{id}": ({ setId }) => ({
    id: setId,
    query: { deletedAt: at("18:00") },
  }),
  "GET /ws": ({ id }) => ({ query: { battleId: id } }),
} satisfies Record<string, (scene: Scene) => RequestParts>;

export type Route = keyof typeof REQUESTS;
export const ROUTES = Object.keys(REQUESTS) as Route[];

export function addressOf(
  route: Route,
  { id = "", userId = "", query = {} }: RequestParts,
): { method: string; path: string } {
  const [method = "", pattern = ""] = route.split(" ");
  const path = pattern
    .replace("{userId}", () => userId)
    .replace(/\{(id|code)\}/, () => id);
  return { method, path: `${path}?${new URLSearchParams(query)}` };
}

export function visit(
  client: Client,
  route: Route,
  scene: Scene,
): Promise<Answer> {
  const parts: RequestParts = REQUESTS[route](scene);
  const { method, path } = addressOf(route, parts);
  return client.send(method, path, parts.body);
}
