/** A phone runs one copy of the app. */
export function watchOtherTabs(
  _listener: (key: string) => void,
  _signal: AbortSignal,
): void {}
