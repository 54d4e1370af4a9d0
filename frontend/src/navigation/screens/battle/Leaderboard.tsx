import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Section } from "@/components/Section";
import { scoreFormatter } from "@/format/score";
import { useLeaderboard, useUser } from "@/state";
import { useTextScale } from "@/theme/useTextScale";
import { FoldToggle } from "./FoldToggle";
import { LeaderboardRow } from "./LeaderboardRow";
import { OfflineNote } from "./OfflineNote";
import { RivalSheet } from "./RivalSheet";

const ROW_PITCH = 54;
/** A window narrower than this, for its text size, has no room for a name beside a score. */
const ONE_LINE_WIDTH = 300;

type Props = {
  battle: Battle;
  /** Shows this many rows, the leaders and the user, with the rest a tap away. */
  foldTo?: number;
};

export function Leaderboard({
  battle,
  foldTo = Infinity,
}: Props): ReactElement {
  const user = useUser();
  const leaderboard = useLeaderboard(battle.id);
  const textScale = useTextScale();
  const pitch = ROW_PITCH * textScale;
  const isStacked = useWindowDimensions().width < ONE_LINE_WIDTH * textScale;
  const [isExpanded, setExpanded] = useState(false);
  const [openUserId, setOpenUserId] = useState<string | null>(null);

  // The toggle is about as tall as a row, so hiding just one would gain nothing.
  const canFold = leaderboard.length > foldTo + 1;
  const ownRank =
    leaderboard.find(({ userId }) => userId === user.id)?.rank ?? 0;
  // The count of rows never changes with the ranks, so the inputs below stay put.
  const lastRankShown = Math.max(ownRank, foldTo);
  const rows =
    canFold && !isExpanded
      ? leaderboard.filter(
          ({ rank }) => rank < foldTo || rank === lastRankShown,
        )
      : leaderboard;
  const showScore = scoreFormatter(battle, leaderboard, user.unit);
  const rival = leaderboard.find(({ userId }) => userId === openUserId);

  return (
    <Section
      label={foldTo === Infinity ? "Standings" : "Leaderboard"}
      note={<OfflineNote battleId={battle.id} />}
    >
      <View>
        <View
          role="list"
          aria-label="Leaderboard"
          style={{ height: rows.length * pitch }}
        >
          {rows.map((participant, position) => (
            <LeaderboardRow
              key={participant.userId}
              battle={battle}
              userId={participant.userId}
              name={participant.displayName}
              rank={participant.rank}
              score={showScore(participant)}
              isOwn={participant.userId === user.id}
              isStacked={isStacked}
              position={position}
              pitch={pitch}
              onOpen={setOpenUserId}
            />
          ))}
        </View>
        {canFold && (
          <FoldToggle
            hasMore={!isExpanded}
            label={
              isExpanded
                ? "Show leaders only"
                : `Show all ${leaderboard.length}`
            }
            onPress={() => setExpanded(!isExpanded)}
          />
        )}
      </View>
      {rival && (
        <RivalSheet
          battle={battle}
          rival={rival}
          onClose={() => setOpenUserId(null)}
        />
      )}
    </Section>
  );
}
