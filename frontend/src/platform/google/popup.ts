/** Phones return from Google through the system's browser session, never to a second copy of the app. */
export function finishSignInPopup(): boolean {
  return false;
}
