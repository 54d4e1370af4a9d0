import { client } from "./client";

export function serverNow(): number {
  return client.clock.now();
}
