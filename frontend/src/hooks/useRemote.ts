import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { messageOf } from "@/api/errors";

interface Remote<Data> {
  data: Data | null;
  error: string | null;
  reload: () => void;
}

/** Loads when the screen is shown and when `key` or `revision` changes. An answer for another key is never shown. */
export function useRemote<Data>(
  load: () => Promise<Data>,
  key: string,
  revision?: number,
): Remote<Data> {
  const isFocused = useIsFocused();
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState<{ key: string; data: Data } | null>(
    null,
  );
  const [failed, setFailed] = useState<{ key: string; error: string } | null>(
    null,
  );
  const startLoad = useEffectEvent(load);

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    startLoad().then(
      (data) => {
        if (!isCurrent) return;
        setLoaded({ key, data });
        setFailed(null);
      },
      (failure: unknown) => {
        if (isCurrent) setFailed({ key, error: messageOf(failure) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [key, revision, attempt, isFocused]);

  return {
    data: loaded?.key === key ? loaded.data : null,
    error: failed?.key === key ? failed.error : null,
    reload: () => {
      setFailed(null);
      setAttempt(attempt + 1);
    },
  };
}
