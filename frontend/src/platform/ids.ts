import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

// A browser's own randomUUID needs https, which a friend on the local network lacks.
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}

export function newSecret(): string {
  return Array.from(getRandomValues(new Uint8Array(32)), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
}
