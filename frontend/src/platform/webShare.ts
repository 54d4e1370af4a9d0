/** False where the browser has no share sheet for this, or won't open it. Closing the sheet counts as shown. */
export async function showWebShareSheet(data: ShareData): Promise<boolean> {
  if (!("share" in navigator) || navigator.canShare?.(data) === false)
    return false;
  try {
    await navigator.share(data);
    return true;
  } catch (failure) {
    return failure instanceof DOMException && failure.name === "AbortError";
  }
}
