import {
  type NavigationProp,
  type RouteProp,
  StackActions,
  useNavigation,
} from "@react-navigation/native";
import {
  codeSchema,
  CODE_LENGTH,
  readInvite,
  tidyCode,
} from "@workout-battle/core/rules";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { hasCode } from "@/api/errors";
import { Button } from "@/components/Button";
import { Heading } from "@/components/Heading";
import { Screen } from "@/components/Screen";
import { TextField } from "@/components/TextField";
import { useAction } from "@/hooks/useAction";
import { useCheckedField } from "@/hooks/useCheckedField";
import { useGoBack } from "@/hooks/useGoBack";
import { joinBattle, useSession } from "@/state";
import { SPACE } from "@/theme/metrics";
import { type Routes } from "@/navigation/routes";
import { FullBattleHint } from "./join/FullBattleHint";
import { ScanQr } from "./join/ScanQr";
import { InvitedSignIn, SignIn } from "./SignIn";

type Props = { route: Pick<RouteProp<Routes, "Join">, "params"> };

/** Signed out, it shows Sign-in at the invite's own address, so that neither a reload nor an ended session drops the invite. */
export function Join({ route }: Props): ReactElement {
  const isSignedIn = useSession(({ user }) => user !== null);
  const invitedCode = route.params?.code;
  // Another invite link starts the screen afresh.
  if (isSignedIn)
    return <JoinForm key={invitedCode} invitedCode={invitedCode} />;
  const code = readInvite(invitedCode ?? "");
  return code ? <InvitedSignIn code={code} /> : <SignIn />;
}

/** A pasted link, alone or in the host's message, becomes its code. */
function withLinkAsCode(text: string): string {
  const links = text.split(/\s+/).filter((word) => word.includes("://"));
  return links.map(readInvite).find(Boolean) ?? text;
}

function JoinForm({ invitedCode }: { invitedCode?: string }): ReactElement {
  const navigation = useNavigation<NavigationProp<Routes, "Join">>();
  const goBack = useGoBack();
  const [triedCode, setTriedCode] = useState<string>();
  const join = useAction(async (code: string) => {
    setTriedCode(code);
    try {
      const battleId = await joinBattle(code);
      if (navigation.isFocused())
        navigation.dispatch(StackActions.replace("Battle", { battleId }));
    } catch (failure) {
      // A typed code waits in the address too, while the user signs in again.
      if (hasCode(failure, "signed_out")) navigation.setParams({ code });
      throw failure;
    }
  });
  const { field, submit } = useCheckedField(codeSchema, join.run, invitedCode);

  const isTried = tidyCode(field.value) === triedCode;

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
          error={field.error ?? (isTried ? join.error : null)}
          onChangeText={(text) => field.onChangeText(withLinkAsCode(text))}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="join"
          style={styles.code}
        />
        {isTried && hasCode(join.failure, "battle_full") && (
          <FullBattleHint code={triedCode} />
        )}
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
