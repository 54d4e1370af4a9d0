import { shareAsync } from "expo-sharing";
import { type View } from "react-native";
import { captureRef } from "react-native-view-shot";

/** Opens the share sheet with a PNG of the view. */
export async function shareImage(
  view: View,
  name: string,
): Promise<"shared" | "downloaded"> {
  const path = await captureRef(view, {
    format: "png",
    fileName: name,
    // iOS's default way of drawing can leave a view outside the screen blank.
    useRenderInContext: true,
  });
  // iOS answers with a bare path, Android with a URL.
  const url = path.startsWith("file:") ? path : `file://${path}`;
  await shareAsync(url, { mimeType: "image/png", UTI: "public.png" });
  return "shared";
}
