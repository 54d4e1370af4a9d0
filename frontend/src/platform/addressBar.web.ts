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
