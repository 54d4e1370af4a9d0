import { useRef, useState } from "react";
import { ExplainedError, messageOf } from "@/api/errors";
import { useReconnects } from "@/state";

interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  busy: boolean;
  /** "Can't reach server" goes by itself once the server answers again. */
  error: string | null;
  /** What was thrown, for deciding by its code. */
  failure: unknown;
  /** Drops the error, for when the user has changed what caused it. */
  clear: () => void;
}

/** Runs one request at a time, and keeps its failure as a sentence to show. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  const clear = (): void => setFailure(null);

  const reconnects = useReconnects();
  const [seenReconnects, setSeenReconnects] = useState(reconnects);
  if (reconnects !== seenReconnects) {
    setSeenReconnects(reconnects);
    if (!(failure instanceof ExplainedError)) clear();
  }

  function run(...args: Args): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    clear();
    action(...args)
      .catch(setFailure)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  const error = failure === null ? null : messageOf(failure);
  return { run, busy, error, failure, clear };
}
