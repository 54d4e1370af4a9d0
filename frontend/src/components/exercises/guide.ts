// What only the exercise sheet shows, as one piece of the web build that loads with the sheet.
export { stepsOf } from "@workout-battle/core/steps";
export { default as Body } from "react-native-body-highlighter";
