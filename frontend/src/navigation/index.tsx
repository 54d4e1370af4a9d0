import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createStaticNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { withOverlayHistory } from "@/hooks/overlayHistory";
import { useSession } from "@/state";
import { withHomeUnderneath } from "./homeUnderneath";
import { onDemand } from "./onDemand";
import "./routes";
import { Battles } from "./screens/Battles";
import { Join } from "./screens/Join";
import { Paywall } from "./screens/Paywall";
import { Profile } from "./screens/Profile";
import { SignIn } from "./screens/SignIn";
import { TabBar } from "./TabBar";

const useIsSignedIn = (): boolean => useSession(({ user }) => user !== null);
const useIsSignedOut = (): boolean => !useIsSignedIn();

const Home = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  UNSTABLE_router: withOverlayHistory,
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Battles: { screen: Battles, linking: "" },
    Progress: {
      screen: onDemand(({ Progress }) => Progress),
      linking: "app/progress",
    },
    Profile: { screen: Profile, linking: "app/profile" },
  },
});

const Root = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  UNSTABLE_router: (router) => withOverlayHistory(withHomeUnderneath(router)),
  // A battle's link opened while signed out is followed after signing in.
  UNSTABLE_routeNamesChangeBehavior: "lastUnhandled",
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Home,
        Wizard: {
          screen: onDemand(({ Wizard }) => Wizard),
          linking: "app/new",
        },
        Battle: {
          screen: onDemand(({ Battle }) => Battle),
          linking: "app/battle/:battleId",
        },
        Paywall: { screen: Paywall, linking: "app/premium" },
      },
    },
    SignedOut: {
      if: useIsSignedOut,
      screens: { SignIn: { screen: SignIn, linking: "app/sign-in" } },
    },
    Anyone: { screens: { Join: { screen: Join, linking: "join/:code?" } } },
  },
});

export const Navigation = createStaticNavigation(Root);
