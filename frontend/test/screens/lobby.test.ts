import { screen } from "@testing-library/react-native";
import { LOBBY_MINUTES, MINUTE_MS } from "@workout-battle/core/rules";
import { Share } from "react-native";
import { TestServer } from "./support/TestServer";
import { expectText, openBattle, pass, tap } from "./support/phone";

const share = jest.spyOn(Share, "share");

async function openLobby(startInMinutes?: number): Promise<TestServer> {
  const server = new TestServer();
  server.hostLobby({
    startAt: startInMinutes
      ? new Date(Date.now() + startInMinutes * MINUTE_MS).toISOString()
      : null,
  });
  await openBattle(server);
  return server;
}

test("Share invite hands the name, the code and the link to the system's sheet", async () => {
  share.mockResolvedValueOnce({ action: "sharedAction" });
  const { code } = (await openLobby()).battle.battle;
  await tap("Share invite");

  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(
      new RegExp(`"Push day".* ${code}: http\\S+/join/${code}$`),
    ),
  });
  expect(screen.queryByText("Invite copied")).toBeNull();
});

test("a share sheet that is closed is no error, and one that fails shows the link", async () => {
  const { code } = (await openLobby()).battle.battle;
  share.mockResolvedValueOnce({ action: "dismissedAction" });
  await tap("Share invite");
  expect(screen.queryByText(/^Couldn't share/)).toBeNull();

  share.mockRejectedValueOnce(new Error("No activity found"));
  await tap("Share invite");
  await expectText(/^Couldn't share/);
  await expectText(new RegExp(`/join/${code}$`));
});

test("Start now starts a lobby that was opened for now without a question", async () => {
  const server = await openLobby();
  await tap("Start now");
  await expectText("Time left");
  expect(server.battle.battle.state).toBe("live");
});

test("Start now asks when the start is over 15 minutes away", async () => {
  const server = await openLobby(LOBBY_MINUTES + 1);
  await tap("Start now");
  expect(server.battle.battle.state).toBe("lobby");
  await tap("Yes, start now");
  await expectText("Time left");
});

test("a guest leaves after a question, and the battle goes from their list", async () => {
  const server = new TestServer();
  const lobby = server.hostLobby({}, "Bo");
  server.joinAsAnn();
  await openBattle(server);
  await tap("Leave battle");
  await tap("Yes, leave");
  await pass(1000);

  await expectText(/No battles yet/);
  expect(lobby.standings.leaderboard).toMatchObject([{ displayName: "Bo" }]);
});

test("the host removes the second of two guests of one name", async () => {
  const server = new TestServer();
  const lobby = server.hostLobby();
  const first = lobby.join("Sam");
  await pass(1000);
  lobby.join("Sam");
  await openBattle(server);
  await tap("Remove Sam (2)");
  await tap("Yes, remove");

  await expectText("2 of 4");
  expect(
    lobby.standings.leaderboard.map(({ userId }) => userId).sort(),
  ).toEqual([server.user.id, first].sort());
});
