import { type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { showWebShareSheet } from "./webShare";

const TYPE = "image/png";

/** Opens the share sheet with a PNG of the view, or downloads it where the browser can't share files. */
export async function shareImage(
  view: View,
  name: string,
): Promise<"shared" | "downloaded"> {
  const base64 = await captureRef(view, { format: "png", result: "base64" });
  const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  const file = new File([bytes], `${name}.png`, { type: TYPE });
  if (await showWebShareSheet({ files: [file] })) return "shared";

  const link = document.createElement("a");
  link.href = `data:${TYPE};base64,${base64}`;
  link.download = file.name;
  link.click();
  return "downloaded";
}
