// A browser has no keychain; its storage is private to the server's origin.
export { default as secureStorage } from "@react-native-async-storage/async-storage";
