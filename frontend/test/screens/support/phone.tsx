import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/App";
import { signInLocally, signOut } from "@/state";
import { TestServer } from "./TestServer";
import { connectTo } from "./network";

afterEach(async () => {
  await act(signOut);
  jest.clearAllMocks();
});

/** Lets fake time pass, and everything that waits on it run. */
export async function pass(ms: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** The whole app, signed in to `server` and showing Home. */
export async function openApp(server = new TestServer()): Promise<TestServer> {
  connectTo(server);
  await signInLocally(server.user.displayName);
  render(<App />);
  await screen.findByRole("button", { name: "New battle" });
  await pass(100);
  return server;
}

/** Opens the battle that `server` holds from the list on Home. */
export async function openBattle(server: TestServer): Promise<void> {
  await openApp(server);
  fireEvent.press(await screen.findByText(server.battle.battle.name));
  await pass(100);
}

export async function tap(
  name: string | RegExp,
  role = "button",
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass(50);
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass(50);
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}
