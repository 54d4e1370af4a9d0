import {
  configSchema,
  type GoogleSignInRequest,
  healthSchema,
  type LocalSignInRequest,
  type ServerConfig,
  type Session,
  sessionSchema,
} from "@workout-battle/core/rules";
import { noContent, type Send } from "./http";

export interface AuthApi {
  health(): Promise<{ now: string }>;
  config(): Promise<ServerConfig>;
  signInLocally(request: LocalSignInRequest): Promise<Session>;
  signInWithGoogle(request: GoogleSignInRequest): Promise<Session>;
  signOut(): Promise<unknown>;
}

export function authApi(send: Send): AuthApi {
  return {
    health: () => send(healthSchema, { url: "/health" }),
    config: () => send(configSchema, { url: "/config" }),
    signInLocally: (data) =>
      send(sessionSchema, { method: "POST", url: "/auth/local", data }),
    signInWithGoogle: (data) =>
      send(sessionSchema, { method: "POST", url: "/auth/google", data }),
    signOut: () =>
      send(noContent, { method: "POST", url: "/auth/sign-out", data: {} }),
  };
}
