import { type Mode, MODES } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { OptionCard } from "@/components/OptionCard";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { MODE_INFO } from "@/format/modes";
import { RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeProvider";

type Props = {
  mode: Mode;
  /** One row of tiles, over the chosen mode's rule. */
  compact: boolean;
  onChange: (mode: Mode) => void;
};

function ModeTiles({ mode, onChange }: Omit<Props, "compact">): ReactElement {
  const { ground, border } = useTheme();
  return (
    <>
      <View style={styles.tiles}>
        {MODES.map((option) => {
          const { name, howToWin, icon } = MODE_INFO[option];
          const selected = option === mode;
          const ink = selected ? "onSolid" : "text";
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={`${name} ${howToWin}`}
              aria-checked={selected}
              onPress={() => onChange(option)}
              style={[
                styles.tile,
                selected
                  ? [ground.text, border.text]
                  : [ground.card, border.outline],
              ]}
            >
              <Icon name={icon} tone={ink} />
              <Text variant="labelNote" tone={ink} style={styles.name}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" tone="muted">
        {MODE_INFO[mode].howToWin}
      </Text>
    </>
  );
}

export function ModeField({ mode, compact, onChange }: Props): ReactElement {
  return (
    <Section label="Mode">
      {compact ? (
        <ModeTiles mode={mode} onChange={onChange} />
      ) : (
        MODES.map((option) => (
          <OptionCard
            key={option}
            title={MODE_INFO[option].name}
            hint={MODE_INFO[option].howToWin}
            icon={MODE_INFO[option].icon}
            selected={option === mode}
            onPress={() => onChange(option)}
          />
        ))
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: SPACE.xs },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
  name: { textAlign: "center" },
});
