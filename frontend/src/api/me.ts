import {
  type ProductId,
  type ProfileChange,
  type User,
  userSchema,
} from "@workout-battle/core/rules";
import { noContent, type Send } from "./http";

export interface MeApi {
  get(): Promise<User>;
  update(change: ProfileChange): Promise<User>;
  purchase(productId: ProductId): Promise<User>;
  delete(): Promise<unknown>;
}

export function meApi(send: Send): MeApi {
  return {
    get: () => send(userSchema, { url: "/me" }),
    update: (data) => send(userSchema, { method: "PATCH", url: "/me", data }),
    purchase: (productId) =>
      send(userSchema, {
        method: "POST",
        url: "/me/entitlement",
        data: { productId },
      }),
    delete: () => send(noContent, { method: "DELETE", url: "/me" }),
  };
}
