import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { newId, newSecret } from "@/platform/ids";
import { secureStorage } from "@/platform/secureStorage";
import { serverUrl } from "@/platform/serverUrl";
import { openSocket } from "@/platform/socket";
import { type Account } from "@/sync/account";
import { Client } from "@/sync/client";
import { showToast } from "./toast";

export const client = new Client({
  serverUrl,
  storage: AsyncStorage,
  secureStorage,
  now: () => Date.now(),
  newId,
  newSecret,
  openSocket,
  tellUser: showToast,
});

/** Null while signed out, which a screen may see as it unmounts. */
export function currentAccount(): Account | null {
  return client.store.getState().account;
}

/** A hook onto one store of whichever account is signed in. */
export function followAccount<State>(
  storeOf: (account: Account) => StoreApi<State>,
  signedOut: State,
): UseBoundStore<StoreApi<State>> {
  const useFollower = create<State>(() => signedOut);
  let stopFollowing: (() => void) | undefined;

  function follow(account: Account | null): void {
    const store = account && storeOf(account);
    stopFollowing?.();
    stopFollowing = store?.subscribe((state) =>
      useFollower.setState(state, true),
    );
    useFollower.setState(store?.getState() ?? signedOut, true);
  }

  follow(currentAccount());
  client.store.subscribe(({ account }, previous) => {
    if (account !== previous.account) follow(account);
  });
  return useFollower;
}
