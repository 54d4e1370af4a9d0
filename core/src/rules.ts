// Everything but the exercise library, which the app loads after its first screen.
export * from "./battle/codes";
export * from "./battle/kinds";
export * from "./battle/ranking";
export * from "./battle/tally";
export * from "./battle/timeline";
export * from "./battle/writes";
export * from "./contract/answers";
export * from "./contract/events";
export * from "./contract/fields";
export * from "./contract/requests";
export * from "./contract/summary";
export * from "./limits";
export * from "./reasons";
export * from "./result";
export * from "./typedNumber";
export * from "./weight";
