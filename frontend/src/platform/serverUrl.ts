import Constants from "expo-constants";

const built: string | undefined = Constants.expoConfig?.extra?.serverUrl;

/** Empty in a release that was built without an address. */
export const serverUrl: string =
  built || (__DEV__ ? "http://localhost:8080" : "");
