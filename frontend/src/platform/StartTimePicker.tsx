import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../components/Button";
import { Sheet } from "../components/Sheet";
import { type StartTimePickerProps } from "./startTimePickerProps";

export function StartTimePicker({
  initial,
  earliest,
  latest,
  onConfirm,
  onClose,
}: StartTimePickerProps): ReactElement {
  const [moment, setMoment] = useState(() => new Date(initial));
  return (
    <Sheet visible title="Start time" onClose={onClose}>
      <DateTimePicker
        mode="datetime"
        display="spinner"
        value={moment}
        minimumDate={new Date(earliest)}
        maximumDate={new Date(latest)}
        onValueChange={(_event, picked) => setMoment(picked)}
        style={styles.wheel}
      />
      <Button label="Done" onPress={() => onConfirm(moment.getTime())} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: "center" } });
