import { describe, expect, test } from "vitest";
import openApi from "../../../docs/openapi.json";
import { Client, newBattle, newSet } from "../support/client";
import { watch } from "../support/socket";
import { type Route, ROUTES, setScene, visit } from "./support/routes";

type Statuses = [nobody: number, stranger: number, rival: number];

const EXPECTED: Record<Route, Statuses> = {
  "GET /health": [200, 200, 200],
  "GET /config": [200, 200, 200],
  "POST /auth/google": [403, 403, 403],
  "POST /auth/local": [200, 200, 200],
  "POST /auth/local/remembered": [200, 200, 200],
  "GET /invites/{code}": [200, 200, 200],
  "POST /auth/sign-out": [401, 204, 204],
  "GET /me": [401, 200, 200],
  "PATCH /me": [401, 200, 200],
  "DELETE /me": [401, 204, 204],
  "POST /me/entitlement": [401, 200, 200],
  "GET /progress": [401, 200, 200],
  "GET /progress/last-sets": [401, 200, 200],
  "POST /battles": [401, 201, 201],
  "POST /battles/join": [401, 404, 404],
  "GET /battles": [401, 200, 200],
  "GET /battles/{id}": [401, 404, 200],
  "PATCH /battles/{id}": [401, 404, 403],
  "DELETE /battles/{id}/participants/{userId}": [401, 404, 403],
  "POST /battles/{id}/start": [401, 404, 403],
  "POST /battles/{id}/cancel": [401, 404, 403],
  "POST /battles/{id}/synced": [401, 404, 409],
  "POST /battles/{id}/sets": [401, 404, 201],
  "GET /battles/{id}/sets": [401, 404, 200],
  "DELETE /sets/{id}": [401, 404, 404],
  "GET /ws": [401, 404, 426],
};

test("the walk covers every documented route, and the socket", () => {
  const documented = Object.entries(openApi.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(new Set(ROUTES)).toEqual(new Set([...documented, "GET /ws"]));
});

describe("nobody, a stranger and a rival", () => {
  test.each(ROUTES)("%s", async (route) => {
    const scene = await setScene();
    const { server, ann, bo, id, code, setId } = scene;
    const before = await ann.read(id);

    const outsiders = [
      await visit(server.nobody, route, scene),
      await visit(new Client(server.url, "x".repeat(43)), route, scene),
      await visit(await server.signIn("Cy"), route, scene),
    ];
    const told = JSON.stringify(outsiders.map(({ body }) => body));
    for (const secret of [id, code, setId, ann.id, bo.id]) {
      expect(told).not.toContain(secret);
    }
    expect(await ann.read(id)).toEqual(before);

    const answers = [...outsiders, await visit(bo, route, scene)];
    const [nobody, stranger, rival] = EXPECTED[route];
    expect(answers.map(({ status }) => status)).toEqual([
      nobody,
      nobody,
      stranger,
      rival,
    ]);
    const after = await ann.read(id);
    expect(after.battle).toEqual(before.battle);
    expect(after.sets).toEqual(before.sets);
    expect((await ann.get("/me")).body).toEqual(ann.user);
  });

  test.each([false, true])(
    "only the rival may open the socket (as a browser: %s)",
    async (asBrowser) => {
      const { server, bo, id } = await setScene();
      await expect(
        watch(new Client(server.url, "unknown"), id, { asBrowser }),
      ).rejects.toThrow("401");
      await expect(
        watch(await server.signIn("Cy"), id, { asBrowser }),
      ).rejects.toThrow("404");
      const { leaderboard } = await (
        await watch(bo, id, { asBrowser })
      ).heard("leaderboard");
      expect(leaderboard).toHaveLength(2);
    },
  );

  test("a borrowed id neither reveals nor changes its owner's record", async () => {
    const { server, ann, bo, id, code, setId } = await setScene();
    const before = await ann.read(id);
    const answers = [
      await (await server.signIn("Cy")).post("/battles", newBattle({ id })),
      await bo.post("/battles", newBattle({ id })),
      await bo.tryLog(id, newSet(1, 1, { id: setId })),
      await bo.tryLog(id, newSet(1, 1, { id: setId, deletedAt: before.now })),
      await bo.tryLog(id, newSet(1, 1, { replaces: setId })),
      await bo.tryLog(
        id,
        newSet(1, 1, { replaces: setId, replacesLoggedAt: before.now }),
      ),
    ];
    expect(answers.map(({ status }) => status)).toEqual([
      409, 409, 409, 409, 404, 404,
    ]);
    expect(JSON.stringify(answers)).not.toContain(code);
    expect(await ann.read(id)).toEqual(before);
  });
});
