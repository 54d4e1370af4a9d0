import { BEARER_PROTOCOL } from "@workout-battle/core/rules";

export function openSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, [BEARER_PROTOCOL, token]);
}
