export function watchOtherTabs(
  listener: (key: string) => void,
  signal: AbortSignal,
): void {
  window.addEventListener("storage", ({ key }) => key && listener(key), {
    signal,
  });
}
