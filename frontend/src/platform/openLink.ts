import { openURL } from "expo-linking";

/** Opens an address outside the app. */
export async function openLink(url: string): Promise<void> {
  await openURL(url);
}
