import { type Socket } from "@/api/socket";

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListableStore extends KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
}

/** Everything that syncing needs from the phone or browser. */
export interface Device {
  serverUrl: string;
  storage: ListableStore;
  secureStorage: KeyValueStore;
  /** The device's own time, right or wrong. */
  now(): number;
  newId(): string;
  newSecret(): string;
  openSocket(url: string, token: string): Socket;
  tellUser(message: string): void;
}
