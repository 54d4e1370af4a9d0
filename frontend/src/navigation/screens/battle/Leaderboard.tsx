import {
  type Battle,
  hasSets,
  type Participant,
  type Unit,
} from "@workout-battle/core/rules";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Section } from "@/components/Section";
import { scoreFormatter, showOtherUnit } from "@/format/score";
import { totalAmountOf } from "@/format/sets";
import { useLeaderboard, useUser } from "@/state";
import { useTextScale } from "@/theme/useTextScale";
import { FoldToggle } from "./FoldToggle";
import { LeaderboardRow } from "./LeaderboardRow";
import { leadersAnd } from "./standings";
import { OfflineNote } from "./OfflineNote";
import { RivalSheet } from "./RivalSheet";

const ROW_PITCH = 54;
/** A window narrower than this, for its text size, has no room for a name beside a score. */
const ONE_LINE_WIDTH = 300;
/** Nor has one where a long score, such as "0 kg · 150 reps", leaves less than this. */
const WIDTH_BESIDE_SCORE = 200;
const SCORE_LETTER_WIDTH = 9;

/** The score as its owner would say it: the seconds of a hold, or a single lift in the unit it was typed in. */
function scoreInOtherWords(
  battle: Battle,
  { score, reps }: Participant,
  unit: Unit,
): string | null {
  return battle.mode === "heaviest_lift" && battle.exerciseIds.length === 1
    ? showOtherUnit(score, unit)
    : totalAmountOf(battle, reps);
}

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
  const { width } = useWindowDimensions();
  const [isExpanded, setExpanded] = useState(false);
  // Someone leaving must not pull Add set up from under a thumb, so the folded list never shrinks.
  const [foldedHeight, setFoldedHeight] = useState(0);
  const [openUserId, setOpenUserId] = useState<string | null>(null);

  const folded = leadersAnd(user.id, leaderboard, foldTo);
  const rows = isExpanded ? leaderboard : folded;
  const isLive = foldTo !== Infinity;
  const isRanked = hasSets(leaderboard);
  const showScore = scoreFormatter(battle, leaderboard, user.unit);
  const scoresWidth =
    SCORE_LETTER_WIDTH * Math.max(...rows.map((row) => showScore(row).length));
  const isStacked =
    width <
    Math.max(ONE_LINE_WIDTH, WIDTH_BESIDE_SCORE + scoresWidth) * textScale;
  const opened = leaderboard.find(({ userId }) => userId === openUserId);
  // They left while their sheet was open, and it must not come back if they rejoin.
  if (openUserId !== null && !opened) setOpenUserId(null);

  return (
    <Section
      label={isLive ? "Leaderboard" : "Standings"}
      note={<OfflineNote battleId={battle.id} />}
    >
      <View
        style={{ minHeight: foldedHeight }}
        onLayout={({ nativeEvent }) => {
          if (isLive && !isExpanded) setFoldedHeight(nativeEvent.layout.height);
        }}
      >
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
              rank={isRanked ? participant.rank : null}
              score={showScore(participant)}
              scoreNote={scoreInOtherWords(battle, participant, user.unit)}
              isOwn={participant.userId === user.id}
              isWinner={participant.userId === battle.winnerId}
              isStacked={isStacked}
              position={position}
              pitch={pitch}
              onOpen={setOpenUserId}
            />
          ))}
        </View>
        {folded.length < leaderboard.length && (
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
      {opened && (
        <RivalSheet
          battle={battle}
          participant={opened}
          onClose={() => setOpenUserId(null)}
        />
      )}
    </Section>
  );
}
