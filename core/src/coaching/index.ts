export * from "./advice";
export * from "./counting";
export * from "./place";
export * from "./slip";
