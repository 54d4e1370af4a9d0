import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { type ColorName } from "@/theme/colors";
import { type TypeName } from "@/theme/type";

const NAMESAKE_NUMBER = / \(\d+\)$/;

type Props = { name: string; variant: TypeName; tone?: ColorName };

/** A name on one line. A long one is cut short before the "(2)" that tells two namesakes apart. */
export function RowName({ name, ...look }: Props): ReactElement {
  const [number] = NAMESAKE_NUMBER.exec(name) ?? [];
  return (
    <View style={styles.line}>
      <Text {...look} numberOfLines={1} style={styles.name}>
        {name.replace(NAMESAKE_NUMBER, "")}
      </Text>
      {number && (
        <Text {...look} style={styles.number}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexShrink: 1 },
  name: { flexShrink: 1 },
  number: { flexShrink: 0 },
});
