import { type Standings } from "@workout-battle/core/rules";

export type StandingsProps = Pick<Standings, "battle" | "leaderboard">;
