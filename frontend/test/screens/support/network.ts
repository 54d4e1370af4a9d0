// Runs before the app's modules, whose HTTP clients copy the adapter as they load.
import axios from "axios";
import { FakeServer } from "./FakeServer";
import { FakeSocket } from "./FakeSocket";

let current = new FakeServer();
axios.defaults.adapter = (config) => current.adapter(config);
Object.assign(globalThis, { WebSocket: FakeSocket });

export function connectTo(server: FakeServer): void {
  current = server;
}
