import AsyncStorage from "@react-native-async-storage/async-storage";
import { newId, newSecret } from "@/platform/ids";
import { watchOtherTabs } from "@/platform/otherTabs";
import { secureStorage } from "@/platform/secureStorage";
import { serverUrl } from "@/platform/serverUrl";
import { openSocket } from "@/platform/socket";
import { Session } from "./session";
import { showToast } from "./toast";

export const session = new Session({
  serverUrl,
  storage: AsyncStorage,
  secureStorage,
  watchOtherTabs,
  now: () => Date.now(),
  uptime: () => performance.now(),
  newId,
  newSecret,
  openSocket,
  tellUser: showToast,
});
