import { type NewBattle } from "@workout-battle/core";
import { cp, rm } from "node:fs/promises";
import { expect } from "vitest";
import { temporaryFolder } from "../../../../backend/test/support/database";
import { type Player } from "../../../../backend/test/support/client";
import {
  at,
  type Duel,
  lobbyDuel,
  testServer,
} from "../../../../backend/test/support/server";
import { Link } from "./Link";
import { Phone, type PhoneOptions } from "./Phone";

export { at, scores } from "../../../../backend/test/support/server";

type PhoneChoices = Pick<PhoneOptions, "disk" | "clockErrorMs"> & {
  /** Keeps the database in a file, which is slower. */
  isRestorable?: boolean;
};

export interface Gym extends Duel {
  /** Bo's, with the battle cached. */
  phone: Phone;
  now(): number;
  /** Moves the server's and every phone's clock, which otherwise stand still. */
  setTime(time: string, daysLater?: number): void;
  advance(ms: number): void;
  /** Gives the function that restores this backup. */
  backUp(): Promise<() => Promise<void>>;
  /** A phone that is signed in as the player, or that opens whatever session its disk has. */
  newPhone(player: Player, choices?: PhoneChoices): Promise<Phone>;
}

/** Ann's lobby for 18:00 to 18:45, with Bo in it and the clock at 17:51. */
export async function lobbyGym(
  battle?: Partial<NewBattle>,
  choices?: PhoneChoices,
): Promise<Gym> {
  const DATA_DIR = choices?.isRestorable ? await temporaryFolder() : undefined;
  const env = { RATE_LIMITS: "off", ...(DATA_DIR && { DATA_DIR }) };
  const server = await testServer(env);
  let running = server;
  const duel = await lobbyDuel({ startAt: at("18:00"), ...battle }, server);
  let time = Date.parse(at("17:51"));
  const now = (): number => time;

  function advance(ms: number): void {
    time += ms;
    running.setTime(new Date(time).toISOString());
  }

  /** Works on the data folder while the server is stopped. */
  async function whileStopped(
    work: (folder: string) => Promise<void>,
  ): Promise<void> {
    if (!DATA_DIR) throw new Error("This gym is not restorable.");
    await running.close();
    await work(DATA_DIR);
    running = await testServer(
      { ...env, PORT: new URL(server.url).port },
      { now },
    );
    // The test's own client finds out that its kept connections are gone.
    await expect
      .poll(
        async () =>
          (
            await Promise.all(
              [1, 2, 3, 4].map(() => server.nobody.get("/health")),
            )
          ).length,
      )
      .toBe(4);
  }

  async function backUp(): Promise<() => Promise<void>> {
    const backup = await temporaryFolder();
    await whileStopped((folder) => cp(folder, backup, { recursive: true }));
    return () =>
      whileStopped(async (folder) => {
        await rm(folder, { recursive: true });
        await cp(backup, folder, { recursive: true });
      });
  }

  async function newPhone(
    { deviceKey, user }: Player,
    given?: PhoneChoices,
  ): Promise<Phone> {
    const phone = new Phone({
      link: await Link.to(server.url),
      trueTime: now,
      deviceKey,
      ...given,
    });
    await phone.session.start();
    if (!phone.session.state.user)
      await phone.session.signInLocally(user.displayName);
    await phone.refreshList();
    await phone.refresh(duel.id);
    return phone;
  }

  const phone = await newPhone(duel.bo, choices);
  return {
    ...duel,
    now,
    advance,
    newPhone,
    backUp,
    setTime: (clock, daysLater) =>
      advance(Date.parse(at(clock, daysLater)) - time),
    phone,
  };
}

/** The same battle, live, with the clock at 18:00. */
export async function liveGym(
  battle?: Partial<NewBattle>,
  choices?: PhoneChoices,
): Promise<Gym> {
  const gym = await lobbyGym(battle, choices);
  gym.setTime("18:00");
  await gym.phone.refresh(gym.id);
  await gym.phone.trySending();
  return gym;
}

/** A First to finish battle of three sets of five. */
export const THREE_BY_FIVE: Partial<NewBattle> = {
  mode: "first_to_finish",
  targets: { bench_press: { sets: 3, minReps: 5 } },
};

/** A First to finish battle that one set of five wins. */
export const SPRINT: Partial<NewBattle> = {
  mode: "first_to_finish",
  targets: { bench_press: { sets: 1, minReps: 5 } },
};
