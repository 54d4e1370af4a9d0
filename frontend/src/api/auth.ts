import {
  configSchema,
  type GoogleSignInRequest,
  healthSchema,
  type LocalSignInRequest,
  rememberedSchema,
  type ServerConfig,
  type Session,
  sessionSchema,
  type SignOutRequest,
} from "@workout-battle/core/rules";
import { noContent, type Send } from "./http";

export interface AuthApi {
  health(): Promise<{ now: string }>;
  config(): Promise<ServerConfig>;
  signInLocally(request: LocalSignInRequest): Promise<Session>;
  signInWithGoogle(request: GoogleSignInRequest): Promise<Session>;
  /** The name of the local account that this key opens or, without a key, the browser's cookie. */
  remembered(deviceKey?: string): Promise<string | null>;
  signOut(request: SignOutRequest): Promise<unknown>;
}

export function authApi(send: Send): AuthApi {
  return {
    health: () => send(healthSchema, { url: "/health" }),
    config: () => send(configSchema, { url: "/config" }),
    signInLocally: (data) =>
      send(sessionSchema, { method: "POST", url: "/auth/local", data }),
    signInWithGoogle: (data) =>
      send(sessionSchema, { method: "POST", url: "/auth/google", data }),
    remembered: async (deviceKey) =>
      (
        await send(rememberedSchema, {
          method: "POST",
          url: "/auth/local/remembered",
          data: { deviceKey },
        })
      ).displayName,
    signOut: (data) =>
      send(noContent, {
        method: "POST",
        url: "/auth/sign-out",
        data,
      }),
  };
}
