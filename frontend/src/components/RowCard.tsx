import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Card } from "./Card";

type Props = { children: ReactNode };

/** A card of rows, with a hairline between them. */
export function RowCard({ children }: Props): ReactElement {
  const { border } = useTheme();
  return (
    <Card style={styles.card}>
      {Children.map(
        children,
        (row, index) =>
          row && (
            <View style={index > 0 && [styles.divided, border.separator]}>
              {row}
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
});
