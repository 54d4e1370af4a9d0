import { reloadAppAsync } from "expo";

export function reloadApp(): void {
  void reloadAppAsync();
}

/** A phone keeps no address, so a reload starts at Home, or at the link that launched the app. */
export const restartAtHome = reloadApp;
