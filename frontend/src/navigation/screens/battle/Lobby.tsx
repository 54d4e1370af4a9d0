import { useNavigation } from "@react-navigation/native";
import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Heading } from "@/components/Heading";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { MODE_INFO } from "@/format/modes";
import { useGoBack } from "@/hooks/useGoBack";
import { useUser } from "@/state";
import { SPACE, TARGET } from "@/theme/metrics";
import { Countdown } from "./Countdown";
import { Invite } from "./Invite";
import { LeaveBattle } from "./LeaveBattle";
import { HostActions } from "./lobby/HostActions";
import { Participants } from "./lobby/Participants";
import { PlanSummary } from "./lobby/PlanSummary";
import { OfflineNote } from "./OfflineNote";
import { UncountedSets } from "./UncountedSets";

type Props = { battle: Battle };

function EditButton({ battle }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Edit"
      onPress={() => navigation.navigate("Wizard", { edit: battle.id })}
      style={styles.edit}
    >
      <Text variant="rowTitle">Edit</Text>
    </Touchable>
  );
}

/** The host came to invite people, and a guest to see what they are in for. */
export function Lobby({ battle }: Props): ReactElement {
  const isHost = battle.hostId === useUser().id;
  const goBack = useGoBack();
  const invite = (
    <Card>
      <Invite battle={battle} />
    </Card>
  );

  return (
    <Screen
      onBack={goBack}
      headerAccessory={
        <View style={styles.header}>
          <Countdown label="Starts in" until={battle.startAt} />
          <View style={styles.corner}>
            {isHost && <EditButton battle={battle} />}
          </View>
        </View>
      }
      footer={isHost && <HostActions battle={battle} />}
    >
      <View style={styles.title}>
        <Heading
          serif
          label={`Lobby · ${MODE_INFO[battle.mode].name}`}
          title={battle.name}
        />
        <OfflineNote battleId={battle.id} />
      </View>
      <UncountedSets battleId={battle.id} />
      {isHost ? (
        <>
          {invite}
          <Participants battle={battle} />
          <PlanSummary battle={battle} />
        </>
      ) : (
        <>
          <PlanSummary battle={battle} />
          <Participants battle={battle} />
          {invite}
          <LeaveBattle battle={battle} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  // Balances the back button, so that the clock is centred.
  corner: { minWidth: TARGET },
  edit: { alignItems: "center", justifyContent: "center" },
  title: { gap: SPACE.xs, marginBottom: -SPACE.sm },
});
