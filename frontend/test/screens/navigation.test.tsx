import { act, render, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { App } from "@/App";
import { signOut } from "@/state";
import { FADE_MS } from "./support/FakeModal";
import { TestServer } from "./support/TestServer";
import { connectTo } from "./support/network";
import {
  expectText,
  openApp,
  openBattle,
  pass,
  tap,
  type,
} from "./support/phone";
import {
  launchByLink,
  openSheets,
  pressBack,
  receiveLink,
} from "./support/system";

const IS_ANDROID = Platform.OS === "android";
const TAB = IS_ANDROID ? "tab" : "button";
const exitApp = jest.spyOn(BackHandler, "exitApp");

/** Bo's live battle, which Ann is not in. */
function inviteFromBo(): { server: TestServer; link: string } {
  const server = new TestServer();
  const { battle } = server.hostLiveBattle({}, "Bo");
  return { server, link: `workoutbattle://join/${battle.code}` };
}

async function signIn(): Promise<void> {
  if (screen.queryByLabelText("Your name")) await type("Your name", "Ann");
  await tap(/^Continue/);
}

async function expectBattleOverHome(): Promise<void> {
  await screen.findByRole("button", { name: "Add set" });
  if (IS_ANDROID) await pressBack();
  else await tap("Back");
  await screen.findByRole("button", { name: "New battle" });
  expect(exitApp).not.toHaveBeenCalled();
}

describe("an app link", () => {
  test("opens its battle over Home", async () => {
    const { server, link } = inviteFromBo();
    await openApp(server);
    await receiveLink(link);
    await expectBattleOverHome();
  });

  test("that launches the app signed out shows the invite, then its battle over Home", async () => {
    const { server, link } = inviteFromBo();
    connectTo(server);
    launchByLink(link);
    render(<App />);

    await expectText("Bo invites you to");
    expect(screen.queryByText("Open in the app")).toBeNull();
    await signIn();
    await expectBattleOverHome();
  });

  test("that arrives on Sign-in shows the invite, then its battle over Home", async () => {
    const { server, link } = inviteFromBo();
    await openApp(server);
    await act(signOut);

    await receiveLink(link);
    await expectText("Bo invites you to");
    await signIn();
    await expectBattleOverHome();
  });

  test("to one's own battle that arrives on Sign-in leads there, over Home", async () => {
    const server = new TestServer();
    const { battle } = server.hostLiveBattle();
    await openApp(server);
    await act(signOut);

    // In development React Navigation warns of the link that it then keeps for later.
    jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
    await receiveLink(`workoutbattle://app/battle/${battle.id}`);
    await signIn();
    await expectBattleOverHome();
  });

  test("closes the sheet that it would open beneath", async () => {
    const { server, link } = inviteFromBo();
    await openApp(server);
    await tap("Profile", TAB);
    await tap("Delete account");

    await receiveLink(link);

    await screen.findByRole("button", { name: "Add set" });
    expect(openSheets()).toEqual([]);
  });
});

test("Back closes a sheet, and only then leaves its screen", async () => {
  const server = new TestServer();
  server.hostLiveBattle();
  await openBattle(server);
  await tap("Cancel battle");
  expect(openSheets()).toEqual(["Cancel this battle?"]);

  await pressBack();

  expect(openSheets()).toEqual([]);
  await expectBattleOverHome();
});

test("Back closes Progress's picker and stays on the tab", async () => {
  await openApp();
  await tap("Progress", TAB);
  await tap("Pick an exercise");
  await screen.findByLabelText("Search exercises");

  if (IS_ANDROID) await pressBack();
  else await tap("Back");

  await screen.findByRole("button", { name: "Pick an exercise" });
});

test("the account is deleted only once its question has left the screen", async () => {
  await openApp();
  await tap("Profile", TAB);
  await tap("Delete account");

  await tap("Delete my account");

  expect(openSheets()).toEqual([]);
  const isStillSignedIn = screen.queryByText("Sign out") !== null;
  expect(isStillSignedIn).toBe(Platform.OS === "ios");
  await pass(FADE_MS);
  await screen.findByLabelText("Your name");
});
