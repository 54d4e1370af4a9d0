import { type BattleEvent } from "@workout-battle/core/rules";
import { type Feed, openFeed, socketUrl } from "@/api/socket";
import { type Account } from "@/state/account";
import { refreshLastSets } from "@/state/preferences";
import { sendQueue } from "@/state/queue/send";
import { checkOwnSets, refreshBattle, setOffline } from "./fetch";
import { changeBattle, saveStandings, takeStandings } from "./store";

/** A heartbeat this far from our clock means that the device's time was changed. */
const CLOCK_DRIFT_MS = 3000;
/** Rivals' sets change a leaderboard many times a second; those writes are merged. */
const SAVE_DELAY_MS = 1000;

function takeEvent(
  account: Account,
  battleId: string,
  event: BattleEvent,
): void {
  const { clock, tasks, queue } = account;
  const held = account.state.battles[battleId];
  if (!held) return;
  setOffline(account, battleId, false);
  if (event.type === "heartbeat") {
    changeBattle(account, battleId, { updatedAt: clock.now() });
    const hasDrifted =
      Math.abs(Date.parse(event.now) - clock.now()) > CLOCK_DRIFT_MS;
    if (hasDrifted || account.state.battleErrors[battleId])
      void refreshBattle(account, battleId);
  } else if (event.type !== "participant_joined") {
    takeStandings(account, { ...held, ...event });
    // The socket often tells of a set before the answer that confirms it.
    if (event.type === "leaderboard" && !queue.sending.has(battleId))
      checkOwnSets(account, battleId);
  }
  if (event.type === "state") void saveStandings(account, battleId);
  else
    tasks.within(`save ${battleId}`, SAVE_DELAY_MS, () =>
      saveStandings(account, battleId),
    );
}

function openBattleFeed(account: Account, battleId: string): Feed {
  const { device, token } = account;
  return openFeed({
    open: () => device.openSocket(socketUrl(device.serverUrl, battleId), token),
    onEvent: (event) => takeEvent(account, battleId, event),
    onConnected: () => {
      void refreshBattle(account, battleId);
      void sendQueue(account);
    },
    // A closed socket gives no reason; the fetch finds an ended session or a removal.
    onDropped: () => {
      setOffline(account, battleId, true);
      void refreshBattle(account, battleId);
    },
  });
}

/** Keeps a battle current until the result is called: one socket, and a fetch wherever it may have missed something. */
export function watchBattle(account: Account, battleId: string): () => void {
  const watched = account.feeds.get(battleId) ?? {
    feed: openBattleFeed(account, battleId),
    watchers: 0,
  };
  watched.watchers++;
  account.feeds.set(battleId, watched);
  void refreshBattle(account, battleId);
  void refreshLastSets(account);
  return () => {
    if (--watched.watchers > 0) return;
    watched.feed.close();
    account.feeds.delete(battleId);
    setOffline(account, battleId, false);
  };
}

export function reconnectFeeds(account: Account): void {
  account.feeds.forEach(({ feed }, battleId) => {
    feed.retryNow();
    void refreshBattle(account, battleId);
  });
}
