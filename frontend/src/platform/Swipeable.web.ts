// The library's other swipeable, since the web build leaves Reanimated out.
export { default as Swipeable } from "react-native-gesture-handler/Swipeable";
