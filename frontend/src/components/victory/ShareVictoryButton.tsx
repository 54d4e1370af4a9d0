import { type Battle, type Participant } from "@workout-battle/core/rules";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useAction } from "@/hooks/useAction";
import { showToast, useUser } from "@/state";
import { Button } from "@/components/Button";
import { VictoryCard } from "./VictoryCard";

const IMAGE_WIDTH_PX = 1080;

/** A multiple of 9, so that both sides are whole points and the picture gets no pale edge. */
function cardWidth(): number {
  return 9 * Math.round(IMAGE_WIDTH_PX / PixelRatio.get() / 9);
}

const loadSharing = () => import("@/platform/shareImage");

type Props = {
  battle: Battle;
  leaderboard: readonly Participant[];
};

/** A tap lays the card out beyond the screen's edge, and its picture goes to the share sheet. */
export function ShareVictoryButton({
  battle,
  leaderboard,
}: Props): ReactElement | null {
  const { id, unit } = useUser();
  const card = useRef<View>(null);
  const [isSharing, setSharing] = useState(false);
  const share = useAction(async () => {
    try {
      const { shareImage } = await loadSharing();
      if (!card.current) return;
      const outcome = await shareImage(card.current, "victory-card");
      if (outcome === "downloaded") showToast("Victory card downloaded");
    } catch {
      showToast("Couldn't share the card. Try again.");
    } finally {
      setSharing(false);
    }
  });

  // Fetched ahead, because a browser opens its share sheet only soon after the tap.
  useEffect(() => {
    loadSharing().catch(() => undefined);
  }, []);

  const participant = leaderboard.find(({ userId }) => userId === id);
  if (!participant) return null;
  return (
    <View>
      <Button
        label="Share victory card"
        icon="share-outline"
        busy={isSharing}
        onPress={() => setSharing(true)}
      />
      {isSharing && (
        <View aria-hidden style={styles.offstage}>
          <View
            testID="victory-card"
            ref={card}
            collapsable={false}
            onLayout={() => share.run()}
          >
            <VictoryCard
              battle={battle}
              leaderboard={leaderboard}
              participant={participant}
              unit={unit}
              width={cardWidth()}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offstage: { position: "absolute", bottom: 0, left: -4 * IMAGE_WIDTH_PX },
});
