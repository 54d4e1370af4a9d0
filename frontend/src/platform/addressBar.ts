/** Calls back once the browser's address is `path`, unless called off. A phone has none to wait for. */
export function onceAddressIs(
  _path: string | undefined,
  callback: () => void,
): () => void {
  callback();
  return () => undefined;
}

/** Makes a change to the history apart from any other. On a phone none gets in another's way. */
export function asOwnStep(change: () => void): void {
  change();
}
