import { expect, test } from "vitest";
import {
  type Answer,
  newBattle,
  newSet,
  Player,
  signIn,
} from "../support/client";
import { at, liveDuel, scores, testServer } from "../support/server";
import { watch } from "../support/socket";
import { gather } from "./support/gathering";
import { launchServer } from "./support/serverProcess";
import { createPostgresDatabase, queryPostgres } from "./support/sql";

const SIGNED_OUT = 1008;

/** Both start at once on an empty database, so every test also races the migration. */
async function twoProcesses() {
  const env = await createPostgresDatabase();
  const servers = [launchServer(env), launchServer(env)] as const;
  const [east, west] = await Promise.all([
    servers[0].listening,
    servers[1].listening,
  ]);
  return { env, servers, east, west };
}

function via(url: string, { token = "", user, deviceKey }: Player): Player {
  return new Player(url, token, user, deviceKey);
}

async function statusesOf(requests: Promise<Answer>[]): Promise<number[]> {
  return (await Promise.all(requests)).map(({ status }) => status).sort();
}

test("a socket on one process hears what happens on the other, and outlives it", async () => {
  const { servers, east, west } = await twoProcesses();
  const [ann, bo] = [await signIn(east, "Ann"), await signIn(east, "Bo")];
  const { id, code } = (await ann.create()).battle;
  const { heard } = await watch(via(west, ann), id);

  await bo.join(code);
  await heard(
    "participant_joined",
    ({ participant }) => participant.userId === bo.id,
  );
  await ann.act(id, "start");
  await heard("state", ({ battle }) => battle.state === "live");
  const { version } = await bo.log(id, 100, 5);
  await servers[0].kill();

  const event = await heard(
    "leaderboard",
    (board) => board.version === version,
  );
  expect(scores(event)).toEqual(["Bo 500", "Ann 0"]);
  expect(scores(await via(west, ann).log(id, 60, 10))).toEqual([
    "Ann 600",
    "Bo 500",
  ]);
});

test("sets sent to both processes at once each count once", async () => {
  const { east, west } = await twoProcesses();
  const { id, host, players } = await gather(east, 4);
  const outcomes = await Promise.all(
    players.flatMap((player) =>
      Array.from({ length: 25 }, () => {
        const set = newSet(100, 5);
        return statusesOf([
          player.tryLog(id, set),
          via(west, player).tryLog(id, set),
        ]);
      }),
    ),
  );
  expect(outcomes).toEqual(Array(100).fill([200, 201]));
  for (const url of [east, west]) {
    expect(scores(await via(url, host).read(id))).toEqual(
      Array(4).fill("Lifter 12500"),
    );
  }
});

test("of two racing for the last slot or the last seat, one wins", async () => {
  const { east, west } = await twoProcesses();
  for (let race = 0; race < 10; race += 1) {
    const [host, guest] = [await signIn(east, "Ann"), await signIn(west, "Bo")];
    const { code } = (await host.create()).battle;
    for (const name of ["Cy", "Di"])
      await (await signIn(west, name)).join(code);
    const racers = [guest, await signIn(east, "Ed")];
    expect(
      await statusesOf(
        racers.map((racer) => racer.post("/battles/join", { code })),
      ),
    ).toEqual([200, 409]);
    expect(
      await statusesOf(
        [east, west].map((url) =>
          via(url, guest).post("/battles", newBattle()),
        ),
      ),
    ).toEqual([201, 409]);
  }
});

test("signing out on one process ends the session and its socket on the other", async () => {
  const { east, west } = await twoProcesses();
  const { id, host } = await gather(east, 1);
  const elsewhere = via(west, host);
  const { heard, closed } = await watch(elsewhere, id);
  await heard("leaderboard");

  await host.post("/auth/sign-out");
  expect((await elsewhere.tryLog(id, newSet(100, 5))).status).toBe(401);
  expect(await closed).toBe(SIGNED_OUT);
});

test("a notice lost with its listener still reaches the socket, and both listen again", async () => {
  const { env, east, west } = await twoProcesses();
  const { id, host } = await gather(east, 1);
  const { heard } = await watch(via(west, host), id);

  await queryPostgres(
    env.DATABASE_URL,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid()`,
  );
  const set = newSet(100, 5);
  await expect
    .poll(async () => (await host.tryLog(id, set)).status)
    .toBeLessThan(300);
  await heard(
    "leaderboard",
    ({ leaderboard }) => leaderboard[0]?.score === 500,
  );

  const listeners = `select from pg_stat_activity
    where datname = current_database() and query ~ '^(listen|select pg_notify)'`;
  await expect.poll(() => queryPostgres(env.DATABASE_URL, listeners)).toBe(2);
});

// These two share the test's process, which lets it move their clocks.
test("two servers that both see the end finish the battle once", async () => {
  const env = await createPostgresDatabase();
  const [east, west] = await Promise.all([testServer(env), testServer(env)]);
  const { ann, bo, id } = await liveDuel({}, east);
  bo.url = west.url;
  const { version } = await ann.log(id, 100, 5);
  const sockets = [await watch(ann, id), await watch(bo, id)];

  east.setTime(at("18:45"));
  west.setTime(at("18:45"));
  const answers = await Promise.all(
    [ann, bo, ann, bo].map((player) => player.read(id)),
  );

  const finish = {
    version: version + 1,
    battle: { state: "finished", winnerId: ann.id },
  };
  expect(answers).toMatchObject(Array(4).fill(finish));
  await ann.act(id, "synced");
  await bo.act(id, "synced");
  for (const { heard, events } of sockets) {
    await heard("state", ({ battle }) => battle.final);
    const ends = events.flatMap((event) =>
      event.type === "state" && event.battle.state === "finished"
        ? [event.battle.endAt]
        : [],
    );
    expect(new Set(ends)).toEqual(new Set([at("18:45")]));
  }
});
