import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Logo } from "@/components/Logo";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { Waiting } from "@/components/Waiting";
import { useRemote } from "@/hooks/useRemote";
import { loadConfig, useSession } from "@/state";
import { SPACE } from "@/theme/metrics";
import { OpenInApp } from "./join/OpenInApp";
import { GoogleButton } from "./signIn/GoogleButton";
import { InviteCard } from "./signIn/InviteCard";
import { LocalSignIn } from "./signIn/LocalSignIn";

function WaysIn(): ReactElement {
  const config = useSession((session) => session.config);
  const { error, reload } = useRemote(loadConfig, "config");
  if (!config) return <Waiting error={error} onRetry={reload} />;
  if (config.google) return <GoogleButton settings={config.google} />;
  return <LocalSignIn />;
}

export function SignIn(): ReactElement {
  return (
    <Screen>
      <View style={[styles.middle, styles.welcome]}>
        <Logo size={96} />
        <Text role="heading" variant="title" style={styles.centred}>
          Workout Battle
        </Text>
        <Text tone="muted" style={styles.centred}>
          Pick the lifts, invite your friends and see who wins.
        </Text>
      </View>
      <WaysIn />
    </Screen>
  );
}

export function InvitedSignIn({ code }: { code: string }): ReactElement {
  return (
    <Screen>
      <View style={styles.middle}>
        <View style={styles.brand}>
          <Logo size={32} />
          <Text role="heading" variant="heading">
            Workout Battle
          </Text>
        </View>
        <InviteCard code={code} />
      </View>
      <View>
        <WaysIn />
        <OpenInApp code={code} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: "center", gap: SPACE.md },
  welcome: { alignItems: "center" },
  brand: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  centred: { textAlign: "center" },
});
