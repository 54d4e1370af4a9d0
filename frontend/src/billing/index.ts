// The one place that chooses the store.
export { localBilling as billing } from "./localBilling";
