// Stand-ins for what only a phone has. The app's own code is never mocked.
import { configure } from "@testing-library/react-native";

// Fake time, so a busy machine changes nothing.
configure({ asyncUtilTimeout: 3000 });

jest.mock("react-native/Libraries/Modal/Modal", () =>
  jest.requireActual("./FakeModal"),
);

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () =>
    jest.requireActual<{ default: object }>(
      "react-native-safe-area-context/jest/mock",
    ).default,
);

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("expo-secure-store", () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) =>
      void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes: Uint8Array) =>
    jest
      .requireActual<typeof import("node:crypto")>("node:crypto")
      .randomFillSync(bytes),
}));
jest.mock("expo-font", () => ({
  ...jest.requireActual<object>("expo-font"),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual<object>("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

jest.mock("expo-linking", () => ({
  ...jest.requireActual<object>("expo-linking"),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

jest.mock("expo-sharing", () => ({
  shareAsync: jest.fn(async () => undefined),
}));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
