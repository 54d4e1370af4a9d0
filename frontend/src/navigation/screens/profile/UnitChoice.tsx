import { UNITS } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "../../../components/Chip";
import { ChipRow } from "../../../components/ChipRow";
import { Section } from "../../../components/Section";
import { chooseUnit } from "../../../stores/habits";
import { useUser } from "../../../stores/session";

export function UnitChoice(): ReactElement {
  const user = useUser();
  return (
    <Section label="Unit">
      <View role="radiogroup" aria-label="Unit">
        <ChipRow>
          {UNITS.map((unit) => (
            <Chip
              key={unit}
              label={unit}
              selected={unit === user.unit}
              onPress={() => chooseUnit(unit)}
            />
          ))}
        </ChipRow>
      </View>
    </Section>
  );
}
