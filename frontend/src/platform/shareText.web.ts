import { setStringAsync } from "expo-clipboard";
import { showWebShareSheet } from "./webShare";

export async function shareText(message: string): Promise<"shared" | "copied"> {
  if (await showWebShareSheet({ text: message })) return "shared";
  if (!(await setStringAsync(message)))
    throw new Error("The browser refused to copy.");
  return "copied";
}
