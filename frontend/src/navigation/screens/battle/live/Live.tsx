import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { IconButton } from "../../../../components/IconButton";
import { LiveDot } from "../../../../components/LiveDot";
import { Screen } from "../../../../components/Screen";
import { SerifTitle } from "../../../../components/SerifTitle";
import { Sheet } from "../../../../components/Sheet";
import { Text } from "../../../../components/Text";
import { MODE_INFO } from "../../../../format/modes";
import { useGoBack } from "../../../../hooks/useGoBack";
import { useUser } from "../../../../stores/session";
import { SPACE } from "../../../../theme/metrics";
import { CancelBattle } from "../CancelBattle";
import { Countdown } from "../Countdown";
import { Invite } from "../Invite";
import { Leaderboard } from "../Leaderboard";
import { UndoToasts } from "../UndoToasts";
import { LoggingCard } from "./LoggingCard";
import { RaceLine } from "./RaceLine";
import { UnitQuestion } from "./UnitQuestion";

type Props = { battle: Battle; onSetLogged: () => void };

export function Live({ battle, onSetLogged }: Props): ReactElement {
  const user = useUser();
  const goBack = useGoBack();
  const [isInviting, setInviting] = useState(false);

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
        <View style={styles.title}>
          <View style={styles.status}>
            <LiveDot />
            <Text variant="label">{`Live · ${MODE_INFO[battle.mode].name}`}</Text>
          </View>
          <SerifTitle title={battle.name} />
        </View>
        <Leaderboard compact battle={battle} />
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
  title: { gap: SPACE.xs },
  status: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  cards: { gap: SPACE.md },
});
