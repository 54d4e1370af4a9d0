/** Calls back when a retry is worth it: the tab is in front again, or the network may be back. */
export function onChanceToSync(listener: () => void): void {
  window.addEventListener("online", listener);
  document.addEventListener("visibilitychange", () => {
    if (document.visibilityState === "visible") listener();
  });
}
