import { type NavigatorScreenParams } from "@react-navigation/native";

export type TabRoutes = {
  Battles: undefined;
  Progress: undefined;
  Profile: undefined;
};

export type Routes = {
  SignIn: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Wizard: undefined;
  Join: { code?: string } | undefined;
  Battle: { battleId: string };
  Paywall: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
