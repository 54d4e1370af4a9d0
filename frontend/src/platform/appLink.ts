/** The props of a link that leaves the browser for the installed app, or null where there is none to offer. */
export function appLinkProps(_url: string): object | null {
  return null;
}
