import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { type NewBattle } from "@workout-battle/core/rules";
import * as Haptics from "expo-haptics";
import { AccessibilityInfo, Platform, ScrollView } from "react-native";
import { Swipeable } from "@/platform/Swipeable";
import { disguiseExercise } from "./support/backend";
import { TestServer } from "./support/TestServer";
import { FakeSocket } from "./support/FakeSocket";
import { expectText, openBattle, pass, tap, type } from "./support/phone";

const UNDO_WINDOW_MS = 5000;

async function openLive(change?: Partial<NewBattle>): Promise<TestServer> {
  const server = new TestServer();
  server.hostLiveBattle(change);
  await openBattle(server);
  return server;
}

async function logSet(weight: string, reps: string): Promise<void> {
  await type("Weight in kg", weight);
  await type("Reps", reps);
  await tap("Add set");
}

/** The leaderboard's rows as "rank name score", best first. */
function leaderboard(): string[] {
  const board = within(screen.getByLabelText("Leaderboard"));
  return board.getAllByRole("button").map((row) =>
    within(row)
      .getAllByText(/\w/)
      .map(({ children }) => children.join(""))
      .join(" "),
  );
}

/** A simulated drag has no row to measure, so this reports its outcome. The browser tests drag for real. */
async function swipeLeft(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(Swipeable), "swipeableWillOpen");
  await pass(50);
}

test("sets are typed on number pads, add up, and each gives a light haptic", async () => {
  await openLive();
  expect(screen.getByLabelText("Weight in kg")).toHaveProp(
    "inputMode",
    "decimal",
  );
  expect(screen.getByLabelText("Reps")).toHaveProp("inputMode", "numeric");

  await logSet("100", "5");
  await type("Weight in kg", "80");
  await type("Reps", "10");
  fireEvent(screen.getByLabelText("Reps"), "submitEditing");
  await pass(100);

  expect(leaderboard()).toEqual(["1 Ann 1300 kg"]);
  expect(jest.mocked(Haptics.impactAsync).mock.calls).toEqual([
    ["light"],
    ["light"],
  ]);
});

test("0 reps or 600 kg is refused beside the field", async () => {
  const server = await openLive();
  await logSet("600", "0");
  await expectText("Weight must be from 0 to 500 kg.");
  await expectText("Reps must be a whole number from 1 to 200.");
  expect(server.battle.sets).toEqual([]);
});

test("the socket carries the session, and its events move the leaderboard and end the battle", async () => {
  const { battle, appToken } = await openLive();
  expect(FakeSocket.open).toMatchObject([
    {
      url: expect.stringContaining(`/ws?battleId=${battle.battle.id}`),
      options: { headers: { Authorization: `Bearer ${appToken}` } },
    },
  ]);

  await act(async () =>
    battle.log(battle.join("Bo"), {
      exerciseId: "bench_press",
      weightKg: 50,
      reps: 10,
    }),
  );
  expect(leaderboard()).toEqual(["1 Bo 500 kg", "2 Ann 0 kg"]);

  await logSet("100", "4");
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  await logSet("100", "2");
  expect(leaderboard()).toEqual(["1 Ann 600 kg", "2 Bo 500 kg"]);
  expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([
    ["success"],
  ]);

  await act(async () => battle.finish());
  await expectText("Ann wins");
});

test("a swipe deletes after five seconds, unless Undo is tapped", async () => {
  await openLive();
  await logSet("80", "10");

  await swipeLeft();
  await tap("Undo");
  await pass(2 * UNDO_WINDOW_MS);
  expect(leaderboard()).toEqual(["1 Ann 800 kg"]);

  await swipeLeft();
  await pass(UNDO_WINDOW_MS - 1000);
  expect(leaderboard()[0]).toMatch(/^1 Ann 800 kg/);
  await pass(2000);
  expect(leaderboard()).toEqual(["Ann 0 kg"]);
});

test("a set logged without signal is pending until the signal returns", async () => {
  const server = await openLive();
  server.isReachable = false;
  await act(async () => FakeSocket.drop());
  await logSet("100", "5");
  await expectText(/^Offline – last updated .*\d\d:\d\d/);
  await expectText("pending");

  server.isReachable = true;
  await pass(20_000);
  expect(leaderboard()).toEqual(["1 Ann 500 kg"]);
  expect(screen.queryByText("pending")).toBeNull();
});

test("First to finish says when a set is short of the target", async () => {
  await openLive({
    mode: "first_to_finish",
    targets: { bench_press: { sets: 3, minReps: 5 } },
  });
  await logSet("60", "4");
  await expectText("Didn't count: under 5 reps");
  await logSet("60", "5");
  expect(leaderboard()).toEqual(["1 Ann 1 of 3 sets"]);
});

test("an exercise from a newer library can still be logged", async () => {
  const server = new TestServer();
  disguiseExercise("leg_press", "moon_press");
  server.hostLiveBattle({ exerciseIds: ["moon_press"] });
  await openBattle(server);
  await expectText("Moon press");
  await logSet("20", "5");
  expect(leaderboard()).toEqual(["1 Ann 100 kg"]);
});

test("a hold says beside its field what one rep is", async () => {
  await openLive({ exerciseIds: ["plank"] });
  await expectText(/1 rep = 10 seconds/);
});

test("switching a field to lb before the first set answers the unit question for every exercise", async () => {
  await openLive({ exerciseIds: ["bench_press", "leg_press"] });
  fireEvent.press(screen.getAllByLabelText("kg, switch to lb")[0]!);
  await pass(100);
  expect(screen.queryByText("kg or lb?")).toBeNull();
  expect(screen.getAllByLabelText("Weight in lb")).toHaveLength(2);

  fireEvent.press(screen.getAllByLabelText("lb, switch to kg")[0]!);
  await pass(100);
  expect(screen.getAllByLabelText("Weight in lb")).toHaveLength(1);
});

test("a set that cannot be sent marks the leaderboard offline before the socket notices", async () => {
  const server = await openLive();
  server.isReachable = false;
  await logSet("100", "5");
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test("a refused entry and an undo are announced to screen readers", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  await openLive();
  await logSet("80", "0");
  expect(announce).toHaveBeenLastCalledWith(
    "Reps must be a whole number from 1 to 200.",
  );
  await logSet("80", "10");
  await swipeLeft();
  expect(announce).toHaveBeenLastCalledWith(
    "Deleted 80 kg × 10. Undo is available.",
  );
});

test("focusing a prefilled field selects its text", async () => {
  await openLive();
  await logSet("82.5", "10");
  const field = screen.getByLabelText("Weight in kg");
  const target = { setSelection: jest.fn() };
  fireEvent(field, "focus", { target });
  expect(target.setSelection.mock.calls).toEqual([[0, 4]]);
  // With the prop, Android selects again in the middle of typing.
  expect(field).toHaveProp("selectTextOnFocus", Platform.OS === "ios");
});

test("a tap on a set corrects it in its place", async () => {
  await openLive();
  await logSet("100", "5");
  await logSet("90", "9");
  await logSet("90", "6");

  await tap(/^Edit set 2, 90 kg × 9/);
  fireEvent.changeText(screen.getByDisplayValue("9"), "8");
  await tap("Save change");

  expect(leaderboard()).toEqual(["1 Ann 1760 kg"]);
  expect(
    screen.getByLabelText(/^Edit set 2, 90 kg × 8, edited/),
  ).toBeOnTheScreen();
});

test("the page holds the card that was last touched, or the leaderboard", async () => {
  await openLive({ exerciseIds: ["bench_press", "leg_press"] });
  const heldChild = (): unknown =>
    screen
      .UNSAFE_getAllByType(ScrollView)
      .flatMap(
        ({ props }) =>
          props.maintainVisibleContentPosition?.minIndexForVisible ?? [],
      );

  expect(heldChild()).toEqual([1]);
  fireEvent(screen.getByLabelText("Leg press"), "touchStart");
  expect(heldChild()).toEqual([2]);
  fireEvent(screen.getByLabelText("Leaderboard"), "touchStart");
  expect(heldChild()).toEqual([0]);
});

test("a set in a battle without weights leaves the unit question for the first one with them", async () => {
  const server = new TestServer({ isPremium: true });
  const pullUps = server.hostLiveBattle({
    exerciseIds: ["pull_up"],
    repsOnly: true,
    name: "Pull-ups",
  });
  pullUps.log(server.user.id, { exerciseId: "pull_up", weightKg: 0, reps: 8 });
  server.hostLiveBattle();
  await openBattle(server);
  await expectText("kg or lb?");
});

test("a card without a weight field advises no weight", async () => {
  await openLive({
    mode: "heaviest_lift",
    exerciseIds: ["bench_press", "burpee"],
  });
  const card = within(screen.getByLabelText("Burpee"));
  expect(card.getByText("Reps only rank people on 0")).toBeOnTheScreen();
  expect(card.queryByText(/takes the lead/)).toBeNull();
});

test("a battle of holds gives its gaps in time as well as in reps", async () => {
  const { battle } = await openLive({ exerciseIds: ["plank"], repsOnly: true });
  await act(async () =>
    battle.log(battle.join("Bo"), {
      exerciseId: "plank",
      weightKg: 0,
      reps: 6,
    }),
  );
  await expectText("6 reps · 60 s behind Bo");
  await act(async () => battle.finish());
  await expectText("By 6 reps · 60 s over Ann.");
});
