import {
  CATEGORIES,
  EQUIPMENT,
  type Equipment,
  type ExerciseFilter,
} from "@workout-battle/core";
import { memo, type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { Sheet } from "@/components/Sheet";
import { labelOf } from "./labels";
import { Pill } from "@/components/Pill";

type Props = {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
};

export const FilterBar = memo(function FilterBar({
  filter,
  onChange,
}: Props): ReactElement {
  const [isChoosing, setChoosing] = useState(false);

  function chooseEquipment(equipment: Equipment | undefined): void {
    onChange({ ...filter, equipment });
    setChoosing(false);
  }

  return (
    <>
      <ChipRow scroll>
        <Pill
          label={labelOf(filter.equipment ?? "equipment")}
          actionLabel={`Equipment: ${filter.equipment ?? "any"}`}
          icon="chevron-down"
          solid={filter.equipment !== undefined}
          onPress={() => {
            Keyboard.dismiss();
            setChoosing(true);
          }}
        />
        {[undefined, ...CATEGORIES].map((category) => (
          <Chip
            key={category ?? "all"}
            label={labelOf(category ?? "all")}
            selected={filter.category === category}
            onPress={() =>
              onChange({
                ...filter,
                category: filter.category === category ? undefined : category,
              })
            }
          />
        ))}
      </ChipRow>
      <Sheet
        visible={isChoosing}
        title="Equipment"
        onClose={() => setChoosing(false)}
      >
        <ChipRow>
          {[undefined, ...EQUIPMENT].map((equipment) => (
            <Chip
              key={equipment ?? "any"}
              label={labelOf(equipment ?? "any")}
              selected={filter.equipment === equipment}
              onPress={() => chooseEquipment(equipment)}
            />
          ))}
        </ChipRow>
      </Sheet>
    </>
  );
});
