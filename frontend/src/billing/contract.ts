import { type ProductId } from "@workout-battle/core/rules";

export interface Product {
  id: ProductId;
  name: string;
  /** As the store words it, with the currency and the period. */
  price: string;
}

export interface Entitlement {
  isPremium: boolean;
}

/** What the app needs from a store. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Throws if the purchase is refused. Only "purchased" changes the entitlement. */
  purchase(productId: ProductId): Promise<"purchased" | "cancelled">;
  /** Brings the entitlement up to date with the account's earlier purchases. */
  restore(): Promise<void>;
  getEntitlement(): Promise<Entitlement>;
}
