import { type Invite, REASONS } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { hasCode } from "@/api/errors";
import { Card } from "@/components/Card";
import { LiveDot } from "@/components/LiveDot";
import { SerifTitle } from "@/components/SerifTitle";
import { Text } from "@/components/Text";
import { MODE_INFO } from "@/format/modes";
import { isolate } from "@/format/names";
import { showMoment } from "@/format/time";
import { useToday } from "@/hooks/useClockValue";
import { useRemote } from "@/hooks/useRemote";
import { howToGetIn } from "@/navigation/screens/join/inviteWords";
import { api } from "@/state";
import { SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeProvider";

function lookUp(code: string): Promise<Invite | "unknown"> {
  return api.battles.invite(code).catch((failure: unknown) => {
    if (hasCode(failure, "code_not_found")) return "unknown";
    throw failure;
  });
}

type ObstacleProps = { title: string; advice: string };

function Obstacle({ title, advice }: ObstacleProps): ReactElement {
  return (
    <View style={styles.lines}>
      <Text variant="rowTitle">{title}</Text>
      <Text tone="muted">{advice}</Text>
    </View>
  );
}

function Prospects({ invite }: { invite: Invite }): ReactElement {
  const { state, startAt, participantCount, maxParticipants } = invite;
  const today = useToday();
  if (state === "finished" || state === "cancelled")
    return (
      <Obstacle
        title={REASONS.battle_finished}
        advice={`This one ${state === "finished" ? "is over" : "was cancelled"}. You can still sign in and start your own.`}
      />
    );
  if (participantCount >= maxParticipants)
    return <Obstacle title={REASONS.battle_full} advice={howToGetIn(invite)} />;
  return (
    <View style={styles.lines}>
      <View style={styles.when}>
        {state === "live" && <LiveDot />}
        <Text variant="rowTitle">
          {state === "live"
            ? "Live now"
            : `Starts ${showMoment(startAt, today)}`}
        </Text>
      </View>
      <Text tone="muted">{`${participantCount} of ${maxParticipants} places taken`}</Text>
    </View>
  );
}

type Props = { code: string };

/** Who invites, to what, and whether there is still a way in. Signing in never waits for it. */
export function InviteCard({ code }: Props): ReactElement {
  const { ground } = useTheme();
  const { data: invite } = useRemote(() => lookUp(code), code);
  if (invite === "unknown")
    return (
      <Card>
        <Obstacle
          title={REASONS.code_not_found}
          advice={`No battle has the code ${code}. Ask the host to send the link again.`}
        />
      </Card>
    );
  if (!invite)
    return (
      <Card>
        <Text tone="muted">You are invited to a battle</Text>
        <Text variant="stat">{code}</Text>
      </Card>
    );
  return (
    <Card>
      <View style={styles.lines}>
        <Text tone="muted">{`${isolate(invite.hostName)} invites you to`}</Text>
        <SerifTitle title={invite.name} inset={SPACE.lg} />
        <Text tone="muted">{MODE_INFO[invite.mode].name}</Text>
      </View>
      <View style={[styles.rule, ground.separator]} />
      <Prospects invite={invite} />
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.xs },
  rule: { height: StyleSheet.hairlineWidth },
  when: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
});
