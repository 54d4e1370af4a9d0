import {
  type ComponentType,
  createElement,
  type ReactElement,
  useEffect,
  useState,
} from "react";
import { Screen } from "@/components/Screen";
import { Waiting } from "@/components/Waiting";
import { useRemote } from "@/hooks/useRemote";
import { completeOfflineCopy, keepOfflineCopy } from "@/platform/offlineCopy";
import { reloadApp } from "@/platform/reloadApp";
import type * as LibraryScreens from "./libraryScreens";

type Screens = typeof LibraryScreens;

let loaded: Screens | undefined;

async function load(): Promise<Screens> {
  loaded = await import("./libraryScreens");
  return loaded;
}

/** Called once the first screen is up, so that the others open at once and without a signal. */
export function preloadLibraryScreens(): void {
  // Opening one of them tries again.
  load()
    .catch(() => undefined)
    .finally(keepOfflineCopy);
}

type LoadingProps = { onLoaded: (screens: Screens) => void };

function Loading({ onLoaded }: LoadingProps): ReactElement {
  const { error, reload } = useRemote(() => load().then(onLoaded), "screens");
  // A download that failed can be tried again; one that hangs ends only with the page.
  return (
    <Screen>
      <Waiting error={error} onRetry={error ? reload : reloadApp} />
    </Screen>
  );
}

/** A screen that needs the exercise library, which the first screen does not wait for. */
export function onDemand<Props extends object>(
  pick: (screens: Screens) => ComponentType<Props>,
): (props: Props) => ReactElement {
  return function OnDemand(props) {
    const [screens, setScreens] = useState(loaded);
    useEffect(() => {
      // What these screens load on demand is fetched behind them, never ahead.
      if (screens) completeOfflineCopy();
    }, [screens]);
    return screens ? (
      createElement(pick(screens), props)
    ) : (
      <Loading onLoaded={setScreens} />
    );
  };
}
