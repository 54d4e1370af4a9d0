import { type ViewProps } from "react-native";

export type SlidingProps = ViewProps & { offset: number; duration: number };
