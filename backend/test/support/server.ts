import { type NewBattle, type Standings } from "@workout-battle/core";
import { onTestFinished } from "vitest";
import { type ServerOptions, startServer } from "../../src/server";
import { type Environment } from "../../src/settings";
import { type Answer, Client, type Player, signIn } from "./client";
import { CLUSTER_URL, createDatabase } from "./database";

/** A time of day, such as "18:45" or "18:44:59.999", on the tests' first day or a later one. */
export function at(time: string, daysLater = 0): string {
  const date = new Date(`2027-03-01T${time}Z`);
  date.setUTCDate(date.getUTCDate() + daysLater);
  return date.toISOString();
}

export interface TestServer {
  url: string;
  /** A client with no session. */
  nobody: Client;
  /** The clock starts at 17:50 and moves only by this. */
  setTime(isoTime: string): void;
  signIn(name: string, deviceKey?: string, deviceId?: string): Promise<Player>;
  close(): Promise<void>;
}

/** Starts a server inside a test, and stops it when the test ends. It gets an empty database unless `env` names one. */
export async function testServer(
  env: Environment = {},
  options: ServerOptions = {},
): Promise<TestServer> {
  const named = env.DATA_DIR ?? env.DATABASE_URL;
  const database = named
    ? {}
    : CLUSTER_URL
      ? await createDatabase()
      : { DATABASE_URL: ":memory:" };
  let time = Date.parse(at("17:50"));
  const { url, close } = await startServer(
    { PORT: "0", ...database, ...env },
    { now: () => time, ...options },
  );
  onTestFinished(close);
  return {
    url,
    close,
    nobody: new Client(url),
    setTime: (isoTime) => (time = Date.parse(isoTime)),
    signIn: (name, deviceKey, deviceId) =>
      signIn(url, name, deviceKey, deviceId),
  };
}

export interface Duel {
  server: TestServer;
  /** The host. */
  ann: Player;
  bo: Player;
  id: string;
  code: string;
}

/** Ann's lobby at 17:51, when Bo joins it. */
export async function lobbyDuel(
  battle?: Partial<NewBattle>,
  given?: TestServer,
): Promise<Duel> {
  const server = given ?? (await testServer());
  const [ann, bo] = await Promise.all([
    server.signIn("Ann"),
    server.signIn("Bo"),
  ]);
  const { id, code } = (await ann.create(battle)).battle;
  server.setTime(at("17:51"));
  await bo.join(code);
  return { server, ann, bo, id, code };
}

/** Ann against Bo from 18:00 to 18:45, with the clock at 18:00. */
export async function liveDuel(
  battle?: Partial<NewBattle>,
  given?: TestServer,
): Promise<Duel> {
  const duel = await lobbyDuel(battle, given);
  duel.server.setTime(at("18:00"));
  await duel.ann.act(duel.id, "start");
  return duel;
}

/** The leaderboard as lines like "Ann 1300", best first. */
export function scores({
  leaderboard,
}: Pick<Standings, "leaderboard">): string[] {
  return leaderboard.map(({ displayName, score }) => `${displayName} ${score}`);
}

/** The statuses of racing requests, lowest first. */
export async function statusesOf(
  requests: Promise<Answer>[],
): Promise<number[]> {
  return (await Promise.all(requests)).map(({ status }) => status).sort();
}
