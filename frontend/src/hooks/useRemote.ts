import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { messageOf } from "@/api/errors";
import { useReconnects } from "@/state";

interface Remote<Data> {
  data: Data | null;
  /** Why the latest load failed. Any `data` beside it is from an earlier one. */
  error: string | null;
  reload: () => void;
}

interface Outcome<Data> extends Omit<Remote<Data>, "reload"> {
  key: string;
  /** The number of the load, in the order they were started. */
  turn: number;
}

/**
 * Loads when the screen is shown, when `key` or `revision` changes and when the signal
 * returns. An answer for another key is never shown.
 */
export function useRemote<Data>(
  load: () => Promise<Data>,
  key: string,
  revision?: number,
): Remote<Data> {
  const isFocused = useIsFocused();
  const reconnects = useReconnects();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Data>>();
  const turns = useRef(0);
  const startLoad = useEffectEvent(load);

  useEffect(() => {
    if (!isFocused) return;
    turns.current += 1;
    const turn = turns.current;
    // On a slow link each load is overtaken by the next revision's before it answers.
    // Its answer is still taken, unless a later one is already in.
    const settle = (change: Partial<Outcome<Data>>): void =>
      setOutcome((last) => {
        if (last && last.turn > turn) return last;
        const data = last?.key === key ? last.data : null;
        return { key, turn, data, error: null, ...change };
      });
    startLoad().then(
      (data) => settle({ data }),
      (failure: unknown) => settle({ error: messageOf(failure) }),
    );
  }, [key, revision, attempt, isFocused, reconnects]);

  const shown = outcome?.key === key ? outcome : undefined;
  return {
    data: shown?.data ?? null,
    error: shown?.error ?? null,
    reload: () => {
      setOutcome((last) => last && { ...last, error: null });
      setAttempt(attempt + 1);
    },
  };
}
