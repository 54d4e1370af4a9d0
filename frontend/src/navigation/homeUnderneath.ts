import {
  type NavigationAction,
  type ParamListBase,
  type Router,
  type RouterConfigOptions,
  type StackNavigationState,
} from "@react-navigation/native";

type State = StackNavigationState<ParamListBase>;

/**
 * Extends the stack's router. A link that is opened while signed out leads to its
 * screen alone after signing in, from where Android's Back would leave the app.
 */
export function withHomeUnderneath<Action extends NavigationAction>(
  router: Router<State, Action>,
): Router<State, Action> {
  function addHome(state: State, options: RouterConfigOptions): State {
    const lacksHome =
      options.routeNames.includes("Home") && state.routes[0]?.name !== "Home";
    if (!lacksHome) return state;
    const screens = state.routes.map(({ state: _nested, ...screen }) => screen);
    // As a new stack, so that the browser replaces its entry and adds none.
    return router.getRehydratedState(
      { routes: [{ name: "Home" }, ...screens] },
      options,
    );
  }

  return {
    ...router,
    getRehydratedState: (state, options) =>
      addHome(router.getRehydratedState(state, options), options),
    getStateForRouteNamesChange: (state, options) =>
      addHome(router.getStateForRouteNamesChange(state, options), options),
  };
}
