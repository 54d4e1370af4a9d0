import { onChanceToSync } from "@/platform/appActivity";
import { client } from "./client";

let started: Promise<void> | undefined;

/** Restores the session, the caches and the queue without the network, and starts syncing. */
export function startApp(): Promise<void> {
  started ??= client.start().then(() => onChanceToSync(() => client.wake()));
  return started;
}
