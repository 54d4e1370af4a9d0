import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { type StartTimePickerProps } from "./startTimePickerProps";

/** Android has no combined dialog, so it asks for the date and then the time. */
export function StartTimePicker({
  initial,
  earliest,
  latest,
  onConfirm,
  onClose,
}: StartTimePickerProps): null {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value: new Date(initial),
      minimumDate: new Date(earliest),
      maximumDate: new Date(latest),
      onDismiss: onClose,
      onError: onClose,
      onValueChange: (_dateEvent, day) =>
        DateTimePickerAndroid.open({
          mode: "time",
          value: day,
          onDismiss: onClose,
          onError: onClose,
          onValueChange: (_timeEvent, moment) => onConfirm(moment.getTime()),
        }),
    }),
  );
  useEffect(() => {
    open();
  }, []);
  return null;
}
