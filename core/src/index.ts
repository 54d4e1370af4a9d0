export * from "./exercises/amounts";
export * from "./exercises/library";
export type { Exercise } from "./exercises/schema";
export * from "./exercises/search";
export * from "./exercises/vocabulary";
export * from "./rules";
