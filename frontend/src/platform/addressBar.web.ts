function pathnameOf(path: string): string {
  return new URL(path, location.origin).pathname.replace(/\/$/, "");
}

/** Calls back once the browser's address is `path`, unless called off. */
export function onceAddressIs(
  path: string | undefined,
  callback: () => void,
): () => void {
  let frame = 0;
  function check(): void {
    if (!path || pathnameOf(path) === pathnameOf(location.href)) callback();
    else frame = requestAnimationFrame(check);
  }
  check();
  return () => cancelAnimationFrame(frame);
}

let hasStepped = false;

/**
 * Makes a change to the history in a frame of its own. When a sheet and its picker close
 * together, React Navigation would go back one entry for both, and leave a Back that does nothing.
 */
export function asOwnStep(change: () => void): void {
  if (hasStepped) {
    requestAnimationFrame(() => asOwnStep(change));
    return;
  }
  hasStepped = true;
  requestAnimationFrame(() => (hasStepped = false));
  change();
}
