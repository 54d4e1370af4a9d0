export interface Gate {
  /** Resolves once something waits at the gate. */
  reached: Promise<void>;
  pass(): Promise<void>;
  open(): void;
}

/** Holds a request or a write until the test lets it go, to force an order of events. */
export function gate(): Gate {
  let arrive = (): void => undefined;
  let open = (): void => undefined;
  const reached = new Promise<void>((resolve) => (arrive = resolve));
  const opened = new Promise<void>((resolve) => (open = resolve));
  return {
    reached,
    open,
    pass() {
      arrive();
      return opened;
    },
  };
}
