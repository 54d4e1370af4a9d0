export const serverUrl: string = (
  process.env.EXPO_PUBLIC_API_URL || window.location.origin
).replace(/\/+$/, "");
