import { openDatabase, postgresUrl } from "../db/connect";
import { NO_PEERS, PostgresPeers } from "../realtime/peers";
import { Rooms } from "../realtime/rooms";
import { CodeGuesses } from "../security/addresses";
import { type Settings } from "../settings";
import { BattleStore } from "./battleStore";
import { type Context } from "./context";
import { SetLists } from "./setLists";
import { hearPeers } from "./sockets";
import { inBackground } from "./upkeep";

export async function openContext(
  settings: Settings,
  clock: () => number,
): Promise<Context> {
  const db = await openDatabase(settings);
  const url = postgresUrl(settings);
  const listener = url
    ? new PostgresPeers(
        url,
        (notices) =>
          void inBackground(
            "Hearing another process",
            hearPeers(context, notices),
          ),
      )
    : undefined;
  const peers = listener ?? NO_PEERS;
  const rooms = new Rooms();
  const store = new BattleStore(db, clock, (battle) => {
    rooms.publish(battle);
    peers.tell({ id: battle.id, version: battle.version });
  });
  const context: Context = {
    settings,
    clock,
    db,
    store,
    setLists: new SetLists(db, store),
    codeGuesses: new CodeGuesses(clock, settings.RATE_LIMITS === "on"),
    rooms,
    peers,
  };
  await listener?.connect();
  return context;
}

export async function closeContext({ peers, db }: Context): Promise<void> {
  await peers.close();
  await db.destroy();
}
