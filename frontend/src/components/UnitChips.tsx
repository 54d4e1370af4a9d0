import { UNITS } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { View } from "react-native";
import { chooseUnit, useUser } from "@/state";
import { Chip } from "./Chip";
import { ChipRow } from "./ChipRow";

export function UnitChips(): ReactElement {
  const user = useUser();
  return (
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
  );
}
