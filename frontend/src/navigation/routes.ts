import { type NavigatorScreenParams } from "@react-navigation/native";

export const APP_SCHEME = "workoutbattle://";

export type TabRoutes = {
  Battles: undefined;
  Progress: undefined;
  Profile: undefined;
};

export type Routes = {
  SignIn: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  /** With a battle's id: `edit` changes that lobby, and `again` copies its plan into a new one. */
  Wizard: { edit?: string; again?: string } | undefined;
  Join: { code?: string } | undefined;
  Battle: { battleId: string };
  Paywall: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
