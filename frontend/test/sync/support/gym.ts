import { type NewBattle } from "@workout-battle/core";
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

type PhoneChoices = Pick<PhoneOptions, "disk" | "clockErrorMs">;

export interface Gym extends Duel {
  /** Bo's, with the battle cached. */
  phone: Phone;
  now(): number;
  /** Moves the server's and every phone's clock, which otherwise stand still. */
  setTime(time: string, daysLater?: number): void;
  advance(ms: number): void;
  /** A phone that is signed in as the player, or that opens whatever session its disk has. */
  newPhone(player: Player, choices?: PhoneChoices): Promise<Phone>;
}

/** Ann's lobby for 18:00 to 18:45, with Bo in it and the clock at 17:51. */
export async function lobbyGym(
  battle?: Partial<NewBattle>,
  choices?: PhoneChoices,
): Promise<Gym> {
  const server = await testServer({ RATE_LIMITS: "off" });
  const duel = await lobbyDuel({ startAt: at("18:00"), ...battle }, server);
  let time = Date.parse(at("17:51"));
  const now = (): number => time;

  function advance(ms: number): void {
    time += ms;
    server.setTime(new Date(time).toISOString());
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
    await phone.client.start();
    if (!phone.client.store.getState().user)
      await phone.client.signInLocally(user.displayName);
    await phone.account.list.refresh();
    await phone.account.watcher.refresh(duel.id);
    return phone;
  }

  return {
    ...duel,
    now,
    advance,
    newPhone,
    setTime: (clock, daysLater) =>
      advance(Date.parse(at(clock, daysLater)) - time),
    phone: await newPhone(duel.bo, choices),
  };
}

/** The same battle, live, with the clock at 18:00. */
export async function liveGym(
  battle?: Partial<NewBattle>,
  choices?: PhoneChoices,
): Promise<Gym> {
  const gym = await lobbyGym(battle, choices);
  gym.setTime("18:00");
  await gym.phone.account.watcher.refresh(gym.id);
  await gym.phone.trySending();
  return gym;
}

/** A First to finish battle that one set of five wins. */
export const SPRINT: Partial<NewBattle> = {
  mode: "first_to_finish",
  targets: { bench_press: { sets: 1, minReps: 5 } },
};
