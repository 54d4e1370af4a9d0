import { type Socket } from "@/api/socket";

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListableStore extends KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
}

/** Everything that the state needs from the phone or browser. */
export interface Device {
  serverUrl: string;
  storage: ListableStore;
  secureStorage: KeyValueStore;
  /** Tells of each key that another browser tab changes, until the signal aborts. */
  watchOtherTabs(listener: (key: string) => void, signal: AbortSignal): void;
  /** The device's own time, right or wrong. */
  now(): number;
  /** Milliseconds that nobody can set, but that may stand still while the device sleeps. */
  uptime(): number;
  newId(): string;
  newSecret(): string;
  openSocket(url: string, token: string): Socket;
  tellUser(message: string): void;
}
