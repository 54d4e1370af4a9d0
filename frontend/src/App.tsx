import { LibreCaslonText_400Regular } from "@expo-google-fonts/libre-caslon-text/400Regular";
import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import iconFont from "@/assets/icons.ttf";
import { ToastHost } from "./components/ToastHost";
import { Navigation } from "./navigation";
import { preloadLibraryScreens } from "./navigation/onDemand";
import { APP_SCHEME } from "./navigation/routes";
import { Crashed } from "./navigation/screens/Crashed";
import { KeyboardProvider } from "./platform/keyboard";
import { restartAtHome } from "@/platform/reloadApp";
import { touchWatch } from "@/platform/touchWatch";
import { startApp } from "@/state";
import { DARK } from "./theme/colors";
import { ThemeProvider, useTheme } from "./theme/ThemeProvider";
import { COLUMN_WIDTH } from "./theme/metrics";
import { ICONS, SERIF } from "./theme/type";

const LINKING = {
  enabled: true,
  prefixes: [APP_SCHEME],
  config: { initialRouteName: "Home" as const },
};
const DOCUMENT_TITLE = { formatter: () => "Workout Battle" };

void SplashScreen.preventAutoHideAsync();

function onFirstScreen(): void {
  SplashScreen.hide();
  preloadLibraryScreens();
}

function Screens(): ReactElement | null {
  const { colors } = useTheme();
  const { showBoundary } = useErrorBoundary();
  const [isStarted, setStarted] = useState(false);
  const [fontsLoaded, fontError] = useFonts({
    [SERIF]: LibreCaslonText_400Regular,
    [ICONS]: iconFont,
  });

  useEffect(() => {
    startApp().then(() => setStarted(true), showBoundary);
  }, [showBoundary]);

  if (!isStarted || !(fontsLoaded || fontError)) return null;
  const base = colors === DARK ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: colors.page },
  };
  return (
    <Navigation
      theme={theme}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
      onReady={onFirstScreen}
    />
  );
}

function Page(): ReactElement {
  const { ground } = useTheme();
  return (
    <View {...touchWatch} style={[styles.page, ground.page]}>
      <View role="main" style={styles.column}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary
              FallbackComponent={Crashed}
              onError={SplashScreen.hide}
              onReset={restartAtHome}
            >
              <Screens />
            </ErrorBoundary>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </View>
      <StatusBar style="auto" />
    </View>
  );
}

export function App(): ReactElement {
  return (
    <ThemeProvider>
      <Page />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH },
});
