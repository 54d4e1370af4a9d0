import { type ReactElement, useDeferredValue, useRef } from "react";
import { StyleSheet, type TextInput, View } from "react-native";
import { LayoutBoundary } from "@/platform/LayoutBoundary";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE, TARGET } from "@/theme/metrics";
import { Icon } from "@/components/Icon";
import { Input } from "@/components/Input";
import { Touchable } from "@/components/Touchable";

type Props = {
  query: string;
  onChange: (query: string) => void;
  onFocus: () => void;
};

export function SearchField({ query, onChange, onFocus }: Props): ReactElement {
  const { ground, border } = useTheme();
  const input = useRef<TextInput>(null);
  // The results come first; the button follows a frame later.
  const canClear = useDeferredValue(query !== "");
  return (
    <View style={styles.field}>
      <LayoutBoundary>
        <Input
          ref={input}
          aria-label="Search exercises"
          placeholder="Search exercises"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={onChange}
          onFocus={onFocus}
          style={[
            styles.input,
            canClear && styles.besideClear,
            ground.card,
            border.outline,
          ]}
        />
      </LayoutBoundary>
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
