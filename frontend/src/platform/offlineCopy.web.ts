import { onChanceToSync } from "./appActivity";

/** Time for a battle's own requests and its socket to go first on a thin link. */
const EXTRAS_DELAY_MS = 2000;

// Over plain http a browser has no service workers, and Expo's dev server serves none.
const workers = __DEV__ ? undefined : navigator.serviceWorker;

let wantsExtras = false;

async function askForExtras(): Promise<void> {
  if (wantsExtras) (await workers?.ready)?.active?.postMessage("keep-extras");
}

/** Stores what a battle needs, so that the app opens without a signal, and looks for new releases. */
export function keepOfflineCopy(): void {
  if (!workers) return;
  // A download that fails is tried again when the signal may be back.
  const refresh = (): void => {
    workers
      .register("/sw.js")
      .then((registration) => registration.update())
      .catch(() => undefined);
    void askForExtras();
  };
  refresh();
  onChanceToSync(refresh);
}

/** Adds the scripts that screens load on demand. */
export function completeOfflineCopy(): void {
  setTimeout(() => {
    wantsExtras = true;
    void askForExtras();
  }, EXTRAS_DELAY_MS);
}
