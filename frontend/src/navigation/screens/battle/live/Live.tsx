import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement, useRef, useState } from "react";
import { Dimensions, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { useGoBack } from "@/hooks/useGoBack";
import { CancelBattle } from "@/navigation/screens/battle/CancelBattle";
import { Countdown } from "@/navigation/screens/battle/Countdown";
import { Invite } from "@/navigation/screens/battle/Invite";
import { Leaderboard } from "@/navigation/screens/battle/Leaderboard";
import { LeaveBattle } from "@/navigation/screens/battle/LeaveBattle";
import { UncountedSets } from "@/navigation/screens/battle/UncountedSets";
import { type Scroller } from "@/platform/keyboard";
import { useUser } from "@/state";
import { SPACE } from "@/theme/metrics";
import { useTextScale } from "@/theme/useTextScale";
import { LiveDock } from "./LiveDock";
import { LiveTitle } from "./LiveTitle";
import { LoggingCard } from "./LoggingCard";
import { useThumbLine } from "./useThumbLine";

/** With less height, the title and the leaderboard shrink to keep the first Add set in view. */
const ROOMY_HEIGHT = 760;
/** About what each exercise adds to the pinned strip. */
const STRIP_HEIGHT_EACH = 15;

type Props = { battle: Battle };

export function Live({ battle }: Props): ReactElement {
  const user = useUser();
  const goBack = useGoBack();
  const [isInviting, setInviting] = useState(false);
  // Read once, since a browser's window shrinks when the keyboard opens.
  const [height] = useState(() => Dimensions.get("window").height);
  const lastCard = battle.exerciseIds.length - 1;
  const isShort =
    height < (ROOMY_HEIGHT + lastCard * STRIP_HEIGHT_EACH) * useTextScale();
  const scroller = useRef<Scroller>(null);
  const head = useRef<View>(null);
  const page = useThumbLine(scroller, head);

  return (
    <GestureHandlerRootView>
      <Screen
        onBack={goBack}
        scrollProps={{
          ...page.scrollProps,
          ref: scroller,
          contentContainerStyle: styles.body,
        }}
        headerAccessory={
          <View style={styles.row}>
            <Countdown label="Time left" until={battle.endAt} />
            <IconButton
              icon="qr-code-outline"
              label="Invite"
              onPress={() => setInviting(true)}
            />
          </View>
        }
        footer={
          <LiveDock
            battle={battle}
            currentCard={page.current}
            onPickCard={page.bringUnderThumb}
          />
        }
      >
        <View
          ref={head}
          {...page.headProps}
          style={isShort ? styles.tight : styles.roomy}
        >
          <LiveTitle battle={battle} oneLine={isShort} />
          <Leaderboard battle={battle} foldTo={isShort ? 2 : 4} />
        </View>
        {battle.exerciseIds.map((exerciseId, card) => (
          <View
            key={exerciseId}
            {...page.cardProps(card)}
            style={
              card === lastCard && [styles.tail, { minHeight: page.tailHeight }]
            }
          >
            <LoggingCard
              battle={battle}
              exerciseId={exerciseId}
              addSetRef={page.addSetRefs[card]}
            />
            {card === lastCard && (
              <>
                <UncountedSets
                  battleId={battle.id}
                  except={battle.exerciseIds}
                />
                {battle.hostId === user.id ? (
                  <CancelBattle battleId={battle.id} />
                ) : (
                  <LeaveBattle battle={battle} />
                )}
              </>
            )}
          </View>
        ))}
      </Screen>
      <Sheet
        visible={isInviting}
        title="Invite a late joiner"
        onClose={() => setInviting(false)}
      >
        <Invite battle={battle} />
      </Sheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.sm, paddingTop: 0, paddingBottom: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  roomy: { gap: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xs },
  tight: { gap: SPACE.sm },
  tail: { gap: SPACE.lg, paddingBottom: SPACE.lg },
});
