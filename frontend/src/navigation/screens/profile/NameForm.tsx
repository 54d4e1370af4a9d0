import { displayNameSchema, tidyName } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { TextField } from "@/components/TextField";
import { useAction } from "@/hooks/useAction";
import { useCheckedField } from "@/hooks/useCheckedField";
import { renameUser, showToast } from "@/state";
import { SPACE } from "@/theme/metrics";

type Props = { savedName: string };

export function NameForm({ savedName }: Props): ReactElement {
  const save = useAction(async (displayName: string) => {
    await renameUser(displayName);
    showToast("Name saved");
  });
  const { field, submit } = useCheckedField(
    displayNameSchema,
    save.run,
    savedName,
  );
  const isChanged = tidyName(field.value) !== savedName;
  return (
    <View style={styles.form}>
      <TextField
        {...field}
        label="Display name"
        error={isChanged ? (field.error ?? save.error) : null}
        onChangeText={(text) => {
          field.onChangeText(text);
          save.clear();
        }}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {isChanged && (
        <Button label="Save name" busy={save.busy} onPress={submit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.sm } });
