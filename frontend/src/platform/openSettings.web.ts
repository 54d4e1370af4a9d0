/** A page can't open the browser's settings, so this always answers with directions. */
export function openCameraSettings(): Promise<string | null> {
  return Promise.resolve(
    window.isSecureContext
      ? "Tap the icon beside this page's address, open the site's settings and allow Camera."
      : "Browsers give the camera only to https pages. Scan the QR code with your phone's camera app instead.",
  );
}
