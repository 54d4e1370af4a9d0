import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { NoServer } from "./src/navigation/screens/NoServer";
import { finishSignInPopup } from "./src/platform/google/popup";
import { serverUrl } from "./src/platform/serverUrl";

if (!finishSignInPopup()) registerRootComponent(serverUrl ? App : NoServer);
