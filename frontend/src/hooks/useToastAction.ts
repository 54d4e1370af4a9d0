import { messageOf } from "@/api/errors";
import { showToast } from "@/state";
import { useAction } from "./useAction";

/** An action with no field to put its failure beside, which a toast reports instead. */
export function useToastAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): { run: (...args: Args) => void; busy: boolean } {
  return useAction((...args: Args) =>
    action(...args).catch((failure: unknown) => showToast(messageOf(failure))),
  );
}
