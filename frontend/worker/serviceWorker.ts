// Serves the web app's files from the device, without asking the network first. The API has no
// route here, so its requests pass untouched.
import { APP_PATHS } from "@workout-battle/core/rules";
import { clientsClaim } from "workbox-core";
import { ExpirationPlugin } from "workbox-expiration";
import {
  createHandlerBoundToURL,
  type PrecacheEntry,
  precacheAndRoute,
} from "workbox-precaching";
import { registerRoute } from "workbox-routing";
import { CacheFirst } from "workbox-strategies";

declare const self: ServiceWorkerGlobalScope;
/** What it takes to open a battle and log a set. The build fills in both lists. */
declare const ESSENTIALS: PrecacheEntry[];
/** The scripts that a screen loads when it needs them, such as an exercise's steps. */
declare const EXTRAS: string[];

const SCRIPTS_FOLDER = "/_expo/";
const RELEASES_KEPT = 3;

function isAppPath(path: string): boolean {
  return APP_PATHS.some((pattern) =>
    pattern.endsWith("*")
      ? path.startsWith(pattern.slice(0, -1))
      : path === pattern,
  );
}

precacheAndRoute(ESSENTIALS);
registerRoute(
  ({ request, url }) => request.mode === "navigate" && isAppPath(url.pathname),
  createHandlerBoundToURL("/index.html"),
);

// A page that is open while a new release arrives still asks for its own extras, which the server
// no longer has. So they have a cache of their own, which outlives a release.
const extras = new CacheFirst({
  cacheName: "extras",
  plugins: [
    new ExpirationPlugin({ maxEntries: EXTRAS.length * RELEASES_KEPT }),
    {
      // A Wi-Fi's login page is no script.
      cacheWillUpdate: async ({ response }) =>
        response.ok &&
        response.headers.get("content-type")?.includes("javascript")
          ? response
          : null,
    },
  ],
});
registerRoute(
  ({ sameOrigin, url }) =>
    sameOrigin && url.pathname.startsWith(SCRIPTS_FOLDER),
  extras,
);

function keepExtras(event: ExtendableEvent): Promise<unknown> {
  return Promise.all(
    EXTRAS.flatMap((request) => extras.handleAll({ event, request })),
  );
}

// A first visit leaves the link to the battle, and the page says when it is free.
self.addEventListener("message", (event) => {
  if (event.data === "keep-extras") event.waitUntil(keepExtras(event));
});

// A new release takes over only once it is whole, and then serves the next start, a reload too.
self.addEventListener("install", (event) => {
  if (self.registration.active) event.waitUntil(keepExtras(event));
  void self.skipWaiting();
});
clientsClaim();
