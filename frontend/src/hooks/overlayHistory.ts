// An open sheet or picker is a step in its navigator's history, as React Navigation's own
// drawer is. The browser then has an entry for it, and Back undoes that step first.
import {
  type NavigationAction,
  type NavigationState,
  type Router,
} from "@react-navigation/native";

type Overlay = { type: "overlay"; id: string };
type OverlayAction = {
  type: "OPEN_OVERLAY" | "CLOSE_OVERLAY";
  payload: { id: string };
};

export function openOverlay(id: string): OverlayAction {
  return { type: "OPEN_OVERLAY", payload: { id } };
}

export function closeOverlay(id: string): OverlayAction {
  return { type: "CLOSE_OVERLAY", payload: { id } };
}

function isOverlayAction(action: NavigationAction): action is OverlayAction {
  return action.type === "OPEN_OVERLAY" || action.type === "CLOSE_OVERLAY";
}

function isOverlay(step: unknown): step is Overlay {
  return (step as Partial<Overlay>).type === "overlay";
}

/** The ids of the open overlays, the top one last. */
export function overlaysOf(state?: Pick<NavigationState, "history">): string[] {
  return state?.history?.filter(isOverlay).map(({ id }) => id) ?? [];
}

function withOverlays<State extends NavigationState>(
  state: State,
  ids: readonly string[],
): State {
  if (ids.length === 0 && overlaysOf(state).length === 0) return state;
  const overlays = ids.map((id): Overlay => ({ type: "overlay", id }));
  if (state.type === "tab") {
    const visits = state.history?.filter((step) => !isOverlay(step)) ?? [];
    return { ...state, history: [...visits, ...overlays] };
  }
  // A stack has no history of its own: its routes are its steps.
  const steps = state.routes.map(({ key }) => ({ type: "route", key }));
  const history = ids.length > 0 ? [...steps, ...overlays] : undefined;
  return { ...state, history };
}

/** The browser's Forward restores a state that may name overlays which have closed since. */
function withoutClosedOverlays<State extends NavigationState>(
  restored: State,
  current: NavigationState["routes"][number]["state"],
): State {
  const routes = restored.routes.map((route, index) =>
    route.state?.stale === false
      ? {
          ...route,
          state: withoutClosedOverlays(
            route.state,
            current?.routes[index]?.state,
          ),
        }
      : route,
  );
  const open = overlaysOf(current);
  const kept = overlaysOf(restored).filter((id) => open.includes(id));
  return withOverlays({ ...restored, routes }, kept);
}

function focusedKey({ routes, index }: NavigationState): string | undefined {
  return routes[index]?.key;
}

/** Extends a stack's or the tabs' router. Leaving a screen closes its overlays. */
export function withOverlayHistory<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Router<State, Action> {
  return {
    ...router,

    getStateForRouteNamesChange: (state, options) =>
      router.getStateForRouteNamesChange(withOverlays(state, []), options),

    getStateForAction(state, action, options) {
      const open = overlaysOf(state);
      if (isOverlayAction(action)) {
        const others = open.filter((id) => id !== action.payload.id);
        const added = action.type === "OPEN_OVERLAY" ? [action.payload.id] : [];
        return withOverlays(state, [...others, ...added]);
      }
      if (action.type === "GO_BACK" && open.length > 0)
        return withOverlays(state, open.slice(0, -1));

      const bare = withOverlays(state, []);
      const next = router.getStateForAction(bare, action, options);
      if (next?.stale !== false) return next;
      if (action.type === "RESET") return withoutClosedOverlays(next, state);
      return focusedKey(next) === focusedKey(state)
        ? withOverlays(next, open)
        : next;
    },
  };
}
