import {
  type RouteProp,
  StackActions,
  useNavigation,
} from "@react-navigation/native";
import { codeSchema, CODE_LENGTH, tidyCode } from "@workout-battle/core/rules";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Heading } from "@/components/Heading";
import { Screen } from "@/components/Screen";
import { TextField } from "@/components/TextField";
import { useAction } from "@/hooks/useAction";
import { useCheckedField } from "@/hooks/useCheckedField";
import { useGoBack } from "@/hooks/useGoBack";
import { joinBattle } from "@/state";
import { SPACE } from "@/theme/metrics";
import { type Routes } from "@/navigation/routes";
import { ScanQr } from "./join/ScanQr";

type Props = { route: Pick<RouteProp<Routes, "Join">, "params"> };

export function Join({ route }: Props): ReactElement {
  // Another invite link starts the screen afresh.
  return <JoinForm key={route.params?.code} invitedCode={route.params?.code} />;
}

function JoinForm({ invitedCode }: { invitedCode?: string }): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [triedCode, setTriedCode] = useState<string>();
  const join = useAction(async (code: string) => {
    setTriedCode(code);
    const battleId = await joinBattle(code);
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace("Battle", { battleId }));
  });
  const { field, submit } = useCheckedField(codeSchema, join.run, invitedCode);

  const refusal = tidyCode(field.value) === triedCode ? join.error : null;

  const followInvite = useEffectEvent(submit);
  useEffect(() => {
    if (invitedCode) followInvite();
  }, [invitedCode]);

  function joinScanned(code: string): void {
    field.onChangeText(code);
    join.run(code);
  }

  return (
    <Screen onBack={goBack}>
      <Heading
        title="Join a battle"
        hint={`Enter the host's ${CODE_LENGTH}-character code, or scan their QR code.`}
      />
      <View style={styles.form}>
        <TextField
          {...field}
          label="Invite code"
          error={field.error ?? refusal}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="join"
          style={styles.code}
        />
        <Button label="Join battle" busy={join.busy} onPress={submit} />
        <ScanQr onCode={joinScanned} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
  code: {
    fontSize: 28,
    fontWeight: "700",
    letterSpacing: 6,
    textAlign: "center",
  },
});
