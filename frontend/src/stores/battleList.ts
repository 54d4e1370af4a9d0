import { NO_LIST } from "@/sync/battleList";
import { currentAccount, followAccount } from "./client";

export const useBattleList = followAccount(({ list }) => list.store, NO_LIST);

/** Never throws: trouble shows as `error`. */
export async function refreshBattleList(): Promise<void> {
  await currentAccount()?.list.refresh();
}

/** Never throws: trouble shows as `error`. */
export async function loadMoreBattles(): Promise<void> {
  await currentAccount()?.list.loadMore();
}
