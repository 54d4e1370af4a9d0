import { type PressableProps } from "react-native";

/** The props that make a control look pressed as the finger lands. A phone needs none. */
export const pressTiming: PressableProps = {};
