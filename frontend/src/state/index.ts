// What screens use. Each action is the function of the same name, called for whoever is signed in.
import {
  type GoogleSignInRequest,
  type Lift,
} from "@workout-battle/core/rules";
import { type Api } from "@/api/client";
import { type Billing } from "@/billing/contract";
import { createLocalBilling } from "@/billing/localBilling";
import { onChanceToSync } from "@/platform/appActivity";
import { type Account } from "./account";
import * as battleActions from "./battles/actions";
import * as battleFetch from "./battles/fetch";
import * as list from "./battles/list";
import * as live from "./battles/live";
import * as sets from "./battles/sets";
import { session } from "./instance";
import * as preferences from "./preferences";
import * as setActions from "./queue/actions";

export type { ListedBattle } from "./battles/list";
export { type OwnSet, willCount } from "./battles/sets";
export * from "./hooks";
export { showToast } from "./toast";

/** For what a screen fetches for itself and nothing keeps. */
export const api: Api = session.api;

/** The one place that chooses the store. */
export const billing: Billing = createLocalBilling({
  api,
  user: () => session.state.user,
  setUser: (user) => session.setUser(user),
});

let started: Promise<void> | undefined;

/** Restores the session, the battles and the queue without the network, and starts syncing. */
export function startApp(): Promise<void> {
  started ??= session.start().then(
    () => onChanceToSync(() => session.wake()),
    (error: unknown) => {
      started = undefined;
      throw error;
    },
  );
  return started;
}

export const serverNow = (): number => session.clock.now();
export const loadConfig = (): Promise<void> => session.loadConfig();
export const signInLocally = (displayName: string): Promise<void> =>
  session.signInLocally(displayName);
export const signInWithGoogle = (request: GoogleSignInRequest): Promise<void> =>
  session.signInWithGoogle(request);
export const signOut = (): Promise<void> => session.signOut();
export const deleteAccount = (): Promise<void> => session.deleteAccount();

export async function renameUser(displayName: string): Promise<void> {
  session.setUser(await api.me.update({ displayName }));
}

/** Rejects while signed out. */
function userAction<Args extends unknown[], Result>(
  action: (account: Account, ...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  return async (...args) => action(session.account, ...args);
}

/** Does nothing while signed out, as a screen may be on its way out. */
function ifSignedIn<Args extends unknown[], Result>(
  action: (account: Account, ...args: Args) => Result,
): (...args: Args) => Result | undefined {
  return (...args) =>
    session.state.account ? action(session.state.account, ...args) : undefined;
}

/** To tell a slip by. A set that is being corrected says nothing of its correction. */
export function earlierLifts(
  battleId: string,
  exerciseId: string,
  exceptSetId?: string,
): Lift[] {
  return sets
    .liftHistory(session.account.state, battleId, exerciseId)
    .filter(({ id }) => !id || id !== exceptSetId);
}

export const logSet = userAction(setActions.logSet);
export const correctSet = userAction(setActions.correctSet);
export const deleteSet = userAction(setActions.deleteSet);
export const undoDelete = userAction(setActions.undoDelete);
export const dismissRefusal = userAction(setActions.dismissRefusal);
export const holdFinishReport = ifSignedIn(setActions.holdFinishReport);

export const createBattle = userAction(battleActions.createBattle);
export const editBattle = userAction(battleActions.editBattle);
export const startBattle = userAction(battleActions.startBattle);
export const cancelBattle = userAction(battleActions.cancelBattle);
export const joinBattle = userAction(battleActions.joinBattle);
export const leaveBattle = userAction(battleActions.leaveBattle);
export const removeParticipant = userAction(battleActions.removeParticipant);
export const forgetBattle = userAction(battleActions.forgetBattle);
export const knownBattles = ifSignedIn(({ state, userId }) =>
  list.listBattles(state, userId),
);
export const loadMoreBattles = userAction(list.loadMoreBattles);
export const refreshBattleList = ifSignedIn(list.refreshBattleList);
export const refreshBattle = ifSignedIn(battleFetch.refreshBattle);
export const watchBattle = ifSignedIn(live.watchBattle);

export const chooseUnit = ifSignedIn(preferences.chooseUnit);
export const setExerciseUnit = ifSignedIn(preferences.setExerciseUnit);
export const rememberPicks = ifSignedIn(preferences.rememberPicks);
