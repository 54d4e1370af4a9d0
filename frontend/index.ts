import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { finishSignInPopup } from "./src/platform/google/popup";

if (!finishSignInPopup()) registerRootComponent(App);
