import { type Player, signIn } from "../../support/client";

export interface Gathering {
  id: string;
  host: Player;
  /** The host comes first. */
  players: Player[];
}

/** A live battle of `size` people on the server's own clock. */
export async function gather(
  url: string,
  size: number,
  name = "Lifter",
): Promise<Gathering> {
  const host = await signIn(url, name);
  await host.buyPremium();
  const { id, code } = (await host.create()).battle;
  const players = [host];
  while (players.length < size) {
    const guest = await signIn(url, name);
    await guest.join(code);
    players.push(guest);
  }
  await host.act(id, "start");
  return { id, host, players };
}
