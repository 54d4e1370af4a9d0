import { type Battle } from "@workout-battle/core/rules";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useState,
} from "react";
import { useBattleState } from "@/hooks/useBattleState";
import { useBattle } from "@/state";

type ShowSheet = (sheet: ReactElement | null) => void;

const ShowSheetContext = createContext<ShowSheet | null>(null);

/** Holds one sheet above Lobby, Live and Result, so that a question stays open when the battle starts or ends. */
export function LastingSheetHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  return (
    <ShowSheetContext value={setSheet}>
      {children}
      {sheet}
    </ShowSheetContext>
  );
}

/** Gives the function that opens a lasting sheet, or closes it with null. */
export function useLastingSheet(): ShowSheet {
  const show = useContext(ShowSheetContext);
  if (!show)
    throw new Error("A lasting sheet needs a LastingSheetHost above it.");
  return show;
}

/** The battle that a sheet was opened on, as it is now and in its state by the clock. */
export function useBattleNow(opened: Battle): Battle {
  const battle = useBattle(opened.id) ?? opened;
  return { ...battle, state: useBattleState(battle) };
}
