/** Opens a new tab, since expo-linking would replace the app's own. */
export function openLink(url: string): Promise<void> {
  window.open(url, "_blank", "noopener,noreferrer");
  return Promise.resolve();
}
