import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { count } from "@/format/plural";
import { useToastAction } from "@/hooks/useToastAction";
import { deleteAccount, signOut, useUnsentCount } from "@/state";

const DELETION_WARNING =
  "This removes your account and all your sets, and can't be undone. You leave your open battles, and lobbies you host are cancelled. Finished battles keep your score under “Deleted user”.";

export function AccountActions(): ReactElement {
  const unsentCount = useUnsentCount();
  const [question, setQuestion] = useState<"signOut" | "delete" | null>(null);
  const close = (): void => setQuestion(null);
  const leave = useToastAction(signOut);
  const erase = useToastAction(deleteAccount);

  return (
    <Section label="Account">
      <Button
        kind="secondary"
        label="Sign out"
        busy={leave.busy}
        onPress={unsentCount > 0 ? () => setQuestion("signOut") : leave.run}
      />
      <Touchable
        aria-busy={erase.busy}
        disabled={erase.busy}
        onPress={() => setQuestion("delete")}
        style={styles.centred}
      >
        <Text variant="compact" tone="danger">
          {erase.busy ? "Deleting your account…" : "Delete account"}
        </Text>
      </Touchable>
      <ConfirmSheet
        visible={question === "signOut"}
        title={`${count(unsentCount, "set")} not sent yet`}
        message="Unsent sets stay on this device and are sent when you sign in here again. They count only if they arrive within 24 hours of the battle's end."
        confirmLabel="Sign out anyway"
        leavesScreen
        onConfirm={leave.run}
        onClose={close}
      />
      <ConfirmSheet
        visible={question === "delete"}
        title="Delete your account?"
        message={DELETION_WARNING}
        confirmLabel="Delete my account"
        cancelLabel="Keep my account"
        leavesScreen
        onConfirm={erase.run}
        onClose={close}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
});
