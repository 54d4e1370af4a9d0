import {
  type ComponentType,
  lazy,
  type ReactElement,
  Suspense,
  useEffect,
  useState,
} from "react";
import { Screen } from "@/components/Screen";
import { Waiting } from "@/components/Waiting";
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

/** A screen that needs the exercise library, which the first screen does not wait for. */
export function onDemand<Props extends object>(
  pick: (screens: Screens) => ComponentType<Props>,
): (props: Props) => ReactElement {
  const Pending = lazy(async () => ({ default: pick(await load()) }));

  return function OnDemand(props) {
    const [Component] = useState(() => (loaded ? pick(loaded) : Pending));
    useEffect(() => {
      // What these screens load on demand is fetched behind them, never ahead.
      load().then(completeOfflineCopy, () => undefined);
    }, []);
    return (
      <Suspense
        fallback={
          <Screen>
            <Waiting onRetry={reloadApp} />
          </Screen>
        }
      >
        <Component {...props} />
      </Suspense>
    );
  };
}
