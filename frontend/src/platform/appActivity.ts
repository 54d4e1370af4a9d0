import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { serverUrl } from "./serverUrl";

/** Calls back when a retry is worth it: the app is in front again, or the network may be back. */
export function onChanceToSync(listener: () => void): void {
  // By default NetInfo probes an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected) listener();
  });
  AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
}
