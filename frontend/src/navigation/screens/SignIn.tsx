import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Logo } from "@/components/Logo";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { Waiting } from "@/components/Waiting";
import { useRemote } from "@/hooks/useRemote";
import { loadConfig, useSession } from "@/state";
import { SPACE } from "@/theme/metrics";
import { GoogleButton } from "./signIn/GoogleButton";
import { LocalSignIn } from "./signIn/LocalSignIn";

export function SignIn(): ReactElement {
  const config = useSession((session) => session.config);
  const { error, reload } = useRemote(loadConfig, "config");
  return (
    <Screen>
      <View style={styles.welcome}>
        <Logo size={96} />
        <Text role="heading" variant="title" style={styles.centred}>
          Workout Battle
        </Text>
        <Text tone="muted" style={styles.centred}>
          Pick the lifts, invite your friends and see who wins.
        </Text>
      </View>
      {!config && <Waiting error={error} onRetry={reload} />}
      {config?.signIn === "local" && <LocalSignIn />}
      {config?.google && <GoogleButton settings={config.google} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
  },
  centred: { textAlign: "center" },
});
