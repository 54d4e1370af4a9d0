import { type Billing } from "@/billing/contract";
import { createLocalBilling } from "@/billing/localBilling";
import { api } from "./api";
import { setUser, useSession } from "./session";

/** The one place that chooses the store. */
export const billing: Billing = createLocalBilling({
  api,
  user: () => useSession.getState().user,
  setUser,
});
