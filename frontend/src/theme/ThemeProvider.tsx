import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { type ColorName, type Colors, DARK, LIGHT } from "./colors";

type Swatches<Property extends string> = Record<
  ColorName,
  Record<Property, string>
>;

/** Each colour also as a ready style, since the web compiles an inline one at every draw. */
interface Theme {
  colors: Colors;
  ink: Swatches<"color">;
  ground: Swatches<"backgroundColor">;
  border: Swatches<"borderColor">;
}

function themeOf(colors: Colors): Theme {
  const swatches = <Property extends string>(
    property: Property,
  ): Swatches<Property> =>
    StyleSheet.create(
      Object.fromEntries(
        Object.entries(colors).map(([name, color]) => [
          name,
          { [property]: color },
        ]),
      ),
    ) as Swatches<Property>;
  return {
    colors,
    ink: swatches("color"),
    ground: swatches("backgroundColor"),
    border: swatches("borderColor"),
  };
}

const LIGHT_THEME = themeOf(LIGHT);
const DARK_THEME = themeOf(DARK);
const ThemeContext = createContext(LIGHT_THEME);

type Props = { children: ReactNode };

export function ThemeProvider({ children }: Props): ReactElement {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
