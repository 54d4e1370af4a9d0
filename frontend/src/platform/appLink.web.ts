/** Only a device with a touch screen can have the app. */
export function appLinkProps(url: string): object | null {
  return matchMedia("(pointer: coarse)").matches ? { href: url } : null;
}
