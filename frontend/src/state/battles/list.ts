import {
  type BattlePage,
  type BattleSummary,
  battleSummarySchema,
  isOpen,
  summaryFor,
} from "@workout-battle/core/rules";
import { messageOf } from "@/api/errors";
import { type Account } from "@/state/account";
import { keepIfEqual } from "@/state/storage";
import { refreshBattle } from "./fetch";
import { awaitsThisDevice, type BattlesState, type HeldBattle } from "./store";
import { listSlot } from "./stored";

export type ListedBattle = BattleSummary & { removal?: string };

const GROUP = { live: 0, lobby: 1, finished: 2, cancelled: 2 };

const endOf = ({ endedAt, endAt }: BattleSummary): number =>
  Date.parse(endedAt ?? endAt);

function inListOrder(a: BattleSummary, b: BattleSummary): number {
  const endsFirst = endOf(a) - endOf(b);
  if (GROUP[a.state] !== GROUP[b.state]) return GROUP[a.state] - GROUP[b.state];
  if (a.state === "lobby") return Date.parse(a.startAt) - Date.parse(b.startAt);
  return a.state === "live" ? endsFirst : -endsFirst;
}

/** Live battles by their end, lobbies by their start, then ended ones, newest first. */
export function listBattles(
  { battles, summaries }: Pick<BattlesState, "battles" | "summaries">,
  userId: string,
): ListedBattle[] {
  const rows = Object.values(battles).flatMap((held) => {
    const row = summaryFor(held, userId);
    return row ? { ...row, removal: held.removal } : [];
  });
  return [...rows, ...Object.values(summaries)].sort(inListOrder);
}

/** Versions alone can't tell: a restored server uses them again, and an older app stores fewer fields. */
function readsAs(
  row: BattleSummary,
  held: HeldBattle,
  userId: string,
): boolean {
  const ownRow = battleSummarySchema.safeParse(summaryFor(held, userId)).data;
  return !held.removal && keepIfEqual(ownRow, row) === ownRow;
}

function takePage(account: Account, page: BattlePage): void {
  const { battles } = account.state;
  const summaries = { ...account.state.summaries };
  for (const row of page.battles) {
    const held = battles[row.id];
    if (!held) summaries[row.id] = row;
    // Open battles are fetched ahead, so that they open in a gym without signal.
    if (
      held
        ? !readsAs(row, held, account.userId)
        : awaitsThisDevice(account, row)
    )
      void refreshBattle(account, row.id);
  }
  account.store.setState({ summaries, isListKnown: true, listError: null });
}

/** Never throws: trouble shows in `listError`. */
export function refreshBattleList(account: Account): Promise<void> {
  return account.tasks
    .run("list", async () => {
      const known = listBattles(account.state, account.userId);
      const page = await account.api.battles.list();
      takePage(account, page);
      if (!account.state.hasLaterPages)
        account.store.setState({ listCursor: page.cursor });
      // A battle that belongs on this page and is missing is asked for, which tells why it went.
      const last = page.cursor === null ? undefined : page.battles.at(-1);
      for (const row of known) {
        const belongs = !last || isOpen(row.state) || endOf(row) > endOf(last);
        if (
          belongs &&
          !row.removal &&
          !page.battles.some(({ id }) => id === row.id)
        )
          void refreshBattle(account, row.id);
      }
      if (!account.signal.aborted)
        await listSlot(account.storage).write(page.battles);
    })
    .catch((error: unknown) =>
      account.store.setState({ listError: messageOf(error) }),
    );
}

/** Never throws: trouble shows in `listError`. */
export async function loadMoreBattles(account: Account): Promise<void> {
  const { listCursor } = account.state;
  if (!listCursor) return;
  try {
    const page = await account.api.battles.list(listCursor);
    takePage(account, page);
    account.store.setState({ listCursor: page.cursor, hasLaterPages: true });
  } catch (error) {
    account.store.setState({ listError: messageOf(error) });
  }
}
