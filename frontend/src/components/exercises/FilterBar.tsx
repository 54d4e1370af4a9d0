import {
  CATEGORIES,
  EQUIPMENT,
  type Equipment,
  type ExerciseFilter,
  musclesOf,
} from "@workout-battle/core";
import { type ReactElement, useState } from "react";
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

export function FilterBar({ filter, onChange }: Props): ReactElement {
  const [isChoosing, setChoosing] = useState(false);
  const muscles = filter.category ? musclesOf(filter.category) : [];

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
                equipment: filter.equipment,
                category: filter.category === category ? undefined : category,
              })
            }
          />
        ))}
      </ChipRow>
      {muscles.length > 0 && (
        <ChipRow key={filter.category} scroll>
          {muscles.map((muscle) => (
            <Chip
              key={muscle}
              label={labelOf(muscle)}
              selected={filter.muscle === muscle}
              onPress={() =>
                onChange({
                  ...filter,
                  muscle: filter.muscle === muscle ? undefined : muscle,
                })
              }
            />
          ))}
        </ChipRow>
      )}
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
}
