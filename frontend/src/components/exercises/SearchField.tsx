import { type ReactElement, useRef } from "react";
import { StyleSheet, type TextInput, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE, TARGET } from "@/theme/metrics";
import { Icon } from "@/components/Icon";
import { Input } from "@/components/Input";
import { Touchable } from "@/components/Touchable";

type Props = {
  typed: string;
  /** What the results are for, which outlasts the typed text after a pick. */
  query: string;
  onChange: (typed: string) => void;
  onFocus: () => void;
};

export function SearchField({
  typed,
  query,
  onChange,
  onFocus,
}: Props): ReactElement {
  const { ground, border } = useTheme();
  const input = useRef<TextInput>(null);
  const canClear = query !== "";
  return (
    <View style={styles.field}>
      <Input
        ref={input}
        aria-label="Search exercises"
        placeholder={canClear ? "Search for the next one" : "Search exercises"}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        value={typed}
        onChangeText={onChange}
        onFocus={onFocus}
        style={[
          styles.input,
          canClear && styles.besideClear,
          ground.card,
          border.outline,
        ]}
      />
      <View style={[styles.end, styles.magnifier]}>
        <Icon name="search" tone="muted" />
      </View>
      {canClear && (
        <Touchable
          aria-label="Clear search"
          onPress={() => {
            onChange("");
            input.current?.focus();
          }}
          style={[styles.end, styles.clear]}
        >
          <Icon name="close-circle" tone="muted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: TARGET, marginHorizontal: SPACE.side },
  input: {
    paddingLeft: TARGET,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
  besideClear: { paddingRight: TARGET },
  end: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  magnifier: { left: 0, pointerEvents: "none" },
  clear: { right: 0 },
});
