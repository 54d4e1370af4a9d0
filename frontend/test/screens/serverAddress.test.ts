import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { createElement } from "react";

jest.mock("expo", () => ({
  ...jest.requireActual<object>("expo"),
  registerRootComponent: jest.fn(),
}));

function inRelease<Result>(load: () => Result): Result {
  Object.assign(globalThis, { __DEV__: false });
  try {
    return load();
  } finally {
    Object.assign(globalThis, { __DEV__: true });
  }
}

test("a release without a server's address says so, and never falls back to localhost", () => {
  jest.requireActual("expo-constants");
  inRelease(() => jest.requireActual("@/platform/serverUrl"));
  jest.requireActual("../../index");

  const [Root = () => null] =
    jest.mocked(registerRootComponent).mock.lastCall ?? [];
  render(createElement(Root));
  expect(screen.getByText(/EXPO_PUBLIC_API_URL/)).toBeOnTheScreen();
});
