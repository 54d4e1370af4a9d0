import {
  type ComponentType,
  lazy,
  type ReactElement,
  Suspense,
  useState,
} from "react";
import { Screen } from "../components/Screen";
import { Waiting } from "../components/Waiting";
import { reloadApp } from "../platform/reloadApp";

/** A screen whose code is fetched after the first screen is up. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): (props: Props) => ReactElement {
  let Loaded: ComponentType<Props> | undefined;
  const Pending = lazy(async () => ({ default: await load() }));
  // Fetched ahead of the tap, so that the screen opens at once and without a signal.
  setTimeout(() =>
    load().then(
      (component) => (Loaded = component),
      () => undefined,
    ),
  );

  return function OnDemand(props) {
    const [Component] = useState(() => Loaded ?? Pending);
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
