const DEVELOPMENT_SERVER = "http://localhost:8080";

export const serverUrl: string = (
  process.env.EXPO_PUBLIC_API_URL || DEVELOPMENT_SERVER
).replace(/\/+$/, "");
