import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { type StartTimePickerProps } from "./startTimePickerProps";

export function StartTimePicker({
  initial,
  earliest,
  latest,
  renderFrame,
}: StartTimePickerProps): ReactElement {
  const [moment, setMoment] = useState(() => new Date(initial));
  return renderFrame(
    <DateTimePicker
      mode="datetime"
      display="spinner"
      value={moment}
      minimumDate={new Date(earliest)}
      maximumDate={new Date(latest)}
      onValueChange={(_event, picked) => setMoment(picked)}
      style={styles.wheel}
    />,
    moment.getTime(),
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: "center" } });
