import { act, screen } from "@testing-library/react-native";
import { exercises, findExercises, variationsOf } from "@workout-battle/core";
import { stepsOf } from "@workout-battle/core/steps";
import { openURL } from "expo-linking";
import { DeviceEventEmitter } from "react-native";
import { describeExercise } from "@/components/exercises/describeExercise";
import { rememberPicks } from "@/state";
import { expectText, openApp, tap, type } from "./support/phone";
import { openPicker, pick } from "./support/wizard";

const namesOf = (role: string, name?: RegExp): string[] =>
  screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props.accessibilityLabel);

test("browsing draws a screenful under a heading with its count, common lifts first", async () => {
  await openPicker();
  await expectText(String(exercises.length));
  const opening = findExercises("").slice(0, 5);
  expect(namesOf("checkbox").slice(0, 5)).toEqual(
    opening.map(({ name }) => name),
  );
  expect(namesOf("checkbox").length).toBeLessThan(exercises.length / 20);
});

test("recent picks come first", async () => {
  await openApp();
  await act(async () => rememberPicks(["pull_up"]));
  await tap("New battle");
  await type("Battle name", "Pull day");
  await tap("Next");
  await expectText("Recently picked");
  expect(namesOf("checkbox")[0]).toBe("Pull-up");
});

test("search, category and equipment combine, and a filter that hides a match can be dropped", async () => {
  await openPicker();
  await type("Search exercises", "pullups");
  await tap("Back", "radio");
  await tap("Equipment: any");
  await tap("Sled", "radio");
  await expectText("No exercises match");
  expect(screen.queryByText("Drop the Back filter")).toBeNull();

  await tap("Drop the Sled filter");
  expect(screen.getByRole("checkbox", { name: "Pull-up" })).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Back" })).toBeChecked();
});

test("a card that comes back after no match shows and picks the new result", async () => {
  await openPicker();
  await type("Search exercises", "qqqq");
  expect(namesOf("checkbox")).toEqual([]);

  await type("Search exercises", "pullups");
  await expectText("Pull-up");
  await tap("Pull-up", "checkbox");
  expect(screen.getByRole("checkbox", { name: "Pull-up" })).toBeChecked();
});

test("nonsense finds nothing, and offers no filter to drop", async () => {
  await openPicker();
  await tap("Legs", "radio");
  await type("Search exercises", "qzxqzx");
  await expectText("No exercises match");
  expect(namesOf("button", /^Drop/)).toEqual([]);
});

test("the tray keeps one to eight picks in order, and a ninth says why not", async () => {
  await openPicker();
  await tap("Next");
  await expectText("Pick 1 to 8 exercises.");

  const names = findExercises("", { equipment: "barbell" })
    .slice(0, 9)
    .map(({ name }) => name);
  for (const name of names) await pick(name);
  await expectText("8 of 8");
  await expectText(/A battle holds 8 exercises/);
  expect(namesOf("button", /^Remove/)).toEqual(
    names.slice(0, 8).map((name) => `Remove ${name}`),
  );

  await tap(`Remove ${names[0]}`);
  await expectText("7 of 8");
  expect(screen.queryByText(/A battle holds 8 exercises/)).toBeNull();
});

test("a pick that scores nothing says so until the mode is First to finish", async () => {
  await openPicker();
  await pick("Bench press");
  await pick("Pull-up");
  await expectText("Pull-up scores nothing without added weight.");
  await pick("Burpee");
  await expectText(/Burpee scores nothing in this mode/);
  await tap("Switch to First to finish");
  expect(screen.queryByText(/scores nothing/)).toBeNull();
});

test("above a small phone's keyboard the picks, Next and the results stay, and the notice waits for the next step", async () => {
  await openPicker();
  act(() =>
    DeviceEventEmitter.emit("keyboardDidShow", {
      endCoordinates: { screenY: 315 },
    }),
  );
  await pick("Pull-up");
  expect(namesOf("button", /^(Remove|Next|Equipment)/)).toEqual([
    "Remove Pull-up",
    "Next",
  ]);
  expect(screen.queryByText(/counted in reps/)).toBeNull();

  await tap("Next");
  await expectText(/counted in reps/);
});

test("Tutorial opens a video search outside the app, and picks nothing", async () => {
  await openPicker();
  await tap("Tutorial for Bench press", "link");
  expect(openURL).toHaveBeenCalledWith(
    "https://www.youtube.com/results?search_query=bench%20press",
  );
  await expectText("0 of 8");
});

test("the sheet says how to count a lift, and opens a variation to pick", async () => {
  await openPicker();
  await tap("About Bench press");
  await expectText("Total weight, bar included.");
  await expectText(describeExercise("bench_press").repRule);
  await expectText("Front delts, triceps");
  await expectText(String(stepsOf("bench_press")[0]));

  const variation = variationsOf(describeExercise("bench_press")).find(
    ({ load }) => load === "each",
  );
  await tap(String(variation?.name));
  await expectText(/^Weight of one dumbbell, not both/);
  await tap("Pick this exercise");
  expect(namesOf("button", /^Remove/)).toEqual([`Remove ${variation?.name}`]);
});
