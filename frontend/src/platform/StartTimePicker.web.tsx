import { lightFormat } from "date-fns/lightFormat";
import { type ReactElement, useState } from "react";
import { useColorScheme } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { type StartTimePickerProps } from "./startTimePickerProps";

const asFieldValue = (moment: number): string =>
  lightFormat(moment, "yyyy-MM-dd'T'HH:mm");

/** The date picker package draws nothing in a browser, so this is the browser's own. */
export function StartTimePicker({
  initial,
  earliest,
  latest,
  renderFrame,
}: StartTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [typed, setTyped] = useState(() => asFieldValue(initial));
  const moment = new Date(typed).getTime();
  return renderFrame(
    <input
      type="datetime-local"
      aria-label="Date and time"
      value={typed}
      min={asFieldValue(earliest)}
      max={asFieldValue(latest)}
      onChange={(event) => setTyped(event.target.value)}
      style={{
        colorScheme,
        boxSizing: "border-box",
        width: "100%",
        padding: SPACE.lg,
        font: "500 18px system-ui, sans-serif",
        color: colors.text,
        background: colors.card,
        border: `1.5px solid ${colors.outline}`,
        borderRadius: RADIUS.field,
      }}
    />,
    Number.isNaN(moment) ? null : moment,
  );
}
