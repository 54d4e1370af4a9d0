import { displayNameSchema } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { isolate } from "@/format/names";
import { useCheckedField } from "@/hooks/useCheckedField";
import { useToastAction } from "@/hooks/useToastAction";
import { signInLocally, useSession } from "@/state";
import { SPACE } from "@/theme/metrics";

export function LocalSignIn(): ReactElement {
  const rememberedName = useSession((session) => session.rememberedName);
  const signIn = useToastAction(signInLocally);
  const name = useCheckedField(displayNameSchema, signIn.run);
  return (
    <View style={styles.form}>
      {rememberedName === null ? (
        <>
          <TextField
            {...name.field}
            label="Your name"
            autoCapitalize="words"
            autoComplete="given-name"
            autoCorrect={false}
            returnKeyType="go"
          />
          <Button label="Continue" busy={signIn.busy} onPress={name.submit} />
        </>
      ) : (
        <Button
          label={`Continue as ${isolate(rememberedName)}`}
          busy={signIn.busy}
          onPress={() => signIn.run(rememberedName)}
        />
      )}
      <Text variant="caption" tone="muted" style={styles.note}>
        No password needed. Your account is tied to this device.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
  note: { textAlign: "center" },
});
