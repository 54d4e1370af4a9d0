import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement, useState } from "react";
import { Dimensions, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { useGoBack } from "@/hooks/useGoBack";
import { useUser } from "@/state";
import { SPACE } from "@/theme/metrics";
import { useTextScale } from "@/theme/useTextScale";
import { CancelBattle } from "@/navigation/screens/battle/CancelBattle";
import { Countdown } from "@/navigation/screens/battle/Countdown";
import { Invite } from "@/navigation/screens/battle/Invite";
import { Leaderboard } from "@/navigation/screens/battle/Leaderboard";
import { UndoToasts } from "@/navigation/screens/battle/UndoToasts";
import { LiveTitle } from "./LiveTitle";
import { LoggingCard } from "./LoggingCard";
import { RaceLine } from "./RaceLine";
import { UnitQuestion } from "./UnitQuestion";

/** With less height, the title and the leaderboard shrink to keep the first Add set in view. */
const ROOMY_HEIGHT = 760;

type Props = { battle: Battle; onSetLogged: () => void };

export function Live({ battle, onSetLogged }: Props): ReactElement {
  const user = useUser();
  const goBack = useGoBack();
  const [isInviting, setInviting] = useState(false);
  // Read once, since a browser's window shrinks when the keyboard opens.
  const [height] = useState(() => Dimensions.get("window").height);
  const isShort = height < ROOMY_HEIGHT * useTextScale();

  return (
    <GestureHandlerRootView>
      <Screen
        onBack={goBack}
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
          <>
            <UndoToasts battleId={battle.id} />
            {/* Pinned, so that the race stays in view from the last card too. */}
            <RaceLine battle={battle} />
          </>
        }
      >
        <View style={isShort ? styles.tight : styles.roomy}>
          <LiveTitle battle={battle} oneLine={isShort} />
          <Leaderboard battle={battle} foldTo={isShort ? 2 : 4} />
          <View style={styles.cards}>
            <UnitQuestion />
            {battle.exerciseIds.map((exerciseId) => (
              <LoggingCard
                key={exerciseId}
                battle={battle}
                exerciseId={exerciseId}
                onSetLogged={onSetLogged}
              />
            ))}
          </View>
        </View>
        {battle.hostId === user.id && <CancelBattle battleId={battle.id} />}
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
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  roomy: { gap: SPACE.xl },
  tight: { gap: SPACE.sm, marginTop: -SPACE.sm },
  cards: { gap: SPACE.md },
});
