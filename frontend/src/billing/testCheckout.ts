import { create } from "zustand";
import { type Product } from "./contract";

interface Checkout {
  product: Product;
  answer: (isConfirmed: boolean) => void;
}

export const useTestCheckout = create<{ checkout: Checkout | null }>(() => ({
  checkout: null,
}));

/** Asks through TestCheckoutSheet, as a store asks through its payment sheet. */
export function confirmTestPurchase(product: Product): Promise<boolean> {
  return new Promise((resolve) => {
    function answer(isConfirmed: boolean): void {
      useTestCheckout.setState({ checkout: null });
      resolve(isConfirmed);
    }
    useTestCheckout.setState({ checkout: { product, answer } });
  });
}
