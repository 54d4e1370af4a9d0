import { useRef, useState } from "react";
import { messageOf } from "@/api/errors";

interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  busy: boolean;
  error: string | null;
  /** Drops the error, for when the user has changed what caused it. */
  clear: () => void;
}

/** Runs one request at a time, and keeps its failure as a sentence to show. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function run(...args: Args): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    action(...args)
      .catch((failure: unknown) => setError(messageOf(failure)))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy, error, clear: () => setError(null) };
}
