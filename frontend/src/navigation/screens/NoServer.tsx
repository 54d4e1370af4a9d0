import * as SplashScreen from "expo-splash-screen";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeProvider";

/** All that a release shows if it was built without a server's address. */
export function NoServer(): ReactElement {
  const { ground } = useTheme();
  return (
    <View style={[styles.page, ground.page]} onLayout={SplashScreen.hide}>
      <Text role="heading" variant="heading">
        This build has no server
      </Text>
      <Text>
        Build the app again with EXPO_PUBLIC_API_URL set to your server’s
        address.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: "center",
    gap: SPACE.md,
    padding: SPACE.side,
  },
});
