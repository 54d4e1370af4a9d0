// Runs before the app's modules, whose HTTP clients copy the adapter as they load.
import axios from "axios";
import "./backend";
import { type FakeServer } from "./FakeServer";
import { FakeSocket } from "./FakeSocket";

let current: FakeServer | undefined;
axios.defaults.adapter = (config) =>
  current?.adapter(config) ?? Promise.reject(new Error("Network Error"));
Object.assign(globalThis, { WebSocket: FakeSocket });

export function connectTo(server: FakeServer): void {
  current = server;
}
