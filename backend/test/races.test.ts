import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { type Answer, newSet, refusalOf } from "./support/client";
import {
  at,
  liveDuel,
  lobbyDuel,
  scores,
  testServer,
  type TestServer,
} from "./support/server";

type Request = () => Promise<Answer>;
type Race = (first: Request, second: Request) => Promise<[Answer, Answer]>;

/** By how many milliseconds the first request leads. Whoever wins, the outcome must be whole. */
const LEADS = [-20, -4, -2, -1, 0, 0, 1, 2, 4, 20];

async function eachOrder(
  play: (server: TestServer, race: Race) => Promise<void>,
): Promise<void> {
  const server = await testServer();
  const after = async (ms: number, request: Request): Promise<Answer> => {
    if (ms > 0) await sleep(ms);
    return request();
  };
  for (const lead of LEADS) {
    server.setTime(at("17:50"));
    await play(server, (first, second) =>
      Promise.all([after(-lead, first), after(lead, second)]),
    );
  }
}

test("an edit against a start: the battle runs wholly on one plan", () =>
  eachOrder(async (server, race) => {
    const { ann, id } = await lobbyDuel({}, server);
    server.setTime(at("18:00"));
    const [edit, start] = await race(
      () => ann.tryEdit(id, { durationMinutes: 90, exerciseIds: ["squat"] }),
      () => ann.post(`/battles/${id}/start`),
    );
    if (edit.status !== 200)
      expect(refusalOf(edit).code).toBe("already_started");
    const plan =
      edit.status === 200
        ? { endAt: at("19:30"), exerciseIds: ["squat"] }
        : { endAt: at("18:45"), exerciseIds: ["bench_press"] };
    const battle = { state: "live", startAt: at("18:00"), ...plan };
    expect([start.body, await ann.read(id)]).toMatchObject([
      { battle },
      { battle },
    ]);
  }));

test("leaving against a set: the set is kept for a return exactly if it was accepted", () =>
  eachOrder(async (server, race) => {
    const { ann, bo, id, code } = await liveDuel({}, server);
    const [leave, set] = await race(
      () => bo.tryFreeSeat(id),
      () => bo.tryLog(id, newSet(100, 5)),
    );
    expect(leave.status).toBe(204);
    if (set.status !== 201) expect(refusalOf(set).code).toBe("left_battle");
    expect(scores(await ann.read(id))).toEqual(["Ann 0"]);
    expect(scores(await bo.join(code))).toContain(
      set.status === 201 ? "Bo 500" : "Bo 0",
    );
    expect((await bo.read(id)).sets).toHaveLength(set.status === 201 ? 1 : 0);
  }));

test("a removal against a first set: exactly one of them goes through", () =>
  eachOrder(async (server, race) => {
    const { ann, bo, id } = await liveDuel({}, server);
    const [removal, set] = await race(
      () => ann.tryFreeSeat(id, bo.id),
      () => bo.tryLog(id, newSet(100, 5)),
    );
    const board = scores(await ann.read(id));
    if (removal.status === 204) {
      expect([refusalOf(set).code, board]).toEqual([
        "removed_from_battle",
        ["Ann 0"],
      ]);
    } else {
      expect([refusalOf(removal).code, set.status, board]).toEqual([
        "participant_has_sets",
        201,
        ["Bo 500", "Ann 0"],
      ]);
    }
  }));

test("a return against a newcomer for the last seat: one gets it", () =>
  eachOrder(async (server, race) => {
    const { ann, bo, id, code } = await liveDuel({}, server);
    await bo.log(id, 100, 5);
    await bo.tryFreeSeat(id);
    for (const name of ["Cy", "Di"])
      await (await server.signIn(name)).join(code);
    const ed = await server.signIn("Ed");
    const [back, fresh] = await race(
      () => bo.post("/battles/join", { code }),
      () => ed.post("/battles/join", { code }),
    );
    const [winner, loser] =
      back.status === 200 ? ["Bo 500", fresh] : ["Ed 0", back];
    expect(refusalOf(loser).code).toBe("battle_full");
    expect(scores(await ann.read(id)).sort()).toEqual(
      ["Ann 0", "Cy 0", "Di 0", winner].sort(),
    );
  }));
