import { openSettings } from "expo-linking";

/** Opens the app's page in the phone's settings. Where that can't be done, answers with directions to show. */
export async function openCameraSettings(): Promise<string | null> {
  try {
    await openSettings();
    return null;
  } catch {
    return "Open your phone's Settings, find Workout Battle and allow Camera.";
  }
}
