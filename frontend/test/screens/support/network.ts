// Runs before the app's modules, whose HTTP clients copy the adapter as they load.
import axios from "axios";
import "./backend";
import { type TestServer } from "./TestServer";
import { FakeSocket } from "./FakeSocket";

let current: TestServer | undefined;
axios.defaults.adapter = (config) =>
  current?.adapter(config) ?? Promise.reject(new Error("Network Error"));
Object.assign(globalThis, { WebSocket: FakeSocket });

export function connectTo(server: TestServer): void {
  current = server;
}
