import { type Db } from "../db/tables";
import { type Peers } from "../realtime/peers";
import { type Rooms } from "../realtime/rooms";
import { type CodeGuesses } from "../security/addresses";
import { type Settings } from "../settings";
import { type BattleStore } from "./battleStore";
import { type SetLists } from "./setLists";

/** What one running server's actions work with. */
export interface Context {
  settings: Settings;
  clock: () => number;
  db: Db;
  store: BattleStore;
  setLists: SetLists;
  codeGuesses: CodeGuesses;
  rooms: Rooms;
  peers: Peers;
}

/** An answer, and whether this request made the record or repeated an earlier one. */
export interface Outcome<Answer> {
  created: boolean;
  answer: Answer;
}
