import { type PressableProps } from "react-native";

/**
 * The props that make a control look pressed from the first touch, for long
 * enough to be seen. A phone needs none.
 */
export const pressTiming: PressableProps = {};
