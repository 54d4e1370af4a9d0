// The screens that need the exercise library, as one piece of the web build.
export { Battle } from "./screens/battle/Battle";
export { Progress } from "./screens/Progress";
export { Wizard } from "./screens/wizard/Wizard";
