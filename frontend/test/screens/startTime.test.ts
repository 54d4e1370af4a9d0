import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { DAY_MS, MINUTE_MS } from "@workout-battle/core/rules";
import { Platform } from "react-native";
import { expectText, pass, tap, type } from "./support/phone";
import { finishFromPicker, openWizard, pick } from "./support/wizard";

type Dialog = Parameters<typeof DateTimePickerAndroid.open>[0];

const isIos = Platform.OS === "ios";

/** What the app last asked of the platform's picker: one wheel on iOS, a dialog on Android. */
function shownPicker(): Partial<
  Pick<
    Dialog,
    "value" | "minimumDate" | "maximumDate" | "onValueChange" | "onDismiss"
  >
> & { mode?: string } {
  const asked = isIos
    ? jest.mocked(DateTimePicker).mock.lastCall
    : jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  return asked?.[0] ?? {};
}

function answer(mode: string, moment: number): void {
  const event = { nativeEvent: { timestamp: moment, utcOffset: 0 } };
  expect(shownPicker().mode).toBe(mode);
  act(() => shownPicker().onValueChange?.(event, new Date(moment)));
}

async function startLater(moment: number): Promise<void> {
  await tap("Later", "radio");
  for (const mode of isIos ? ["datetime"] : ["date", "time"])
    answer(mode, moment);
  if (isIos) await tap("Done");
}

test("Later takes its time from the platform's picker", async () => {
  const server = await openWizard();
  const tomorrow = Date.now() + DAY_MS;
  await type("Battle name", "Push day");
  await startLater(tomorrow);
  await tap("Next");
  await finishFromPicker();
  expect(server.battle.battle.startAt).toBe(new Date(tomorrow).toISOString());
});

test("the picker offers the next 30 days, and opens again on the chosen time", async () => {
  await openWizard();
  const tomorrow = Date.now() + DAY_MS;
  await startLater(tomorrow);
  await tap(/^Change start time/);

  const { value, minimumDate, maximumDate } = shownPicker();
  expect(value).toEqual(new Date(tomorrow));
  expect(Math.abs(Number(minimumDate) - Date.now())).toBeLessThan(MINUTE_MS);
  expect(Number(maximumDate) - Number(minimumDate)).toBe(30 * DAY_MS);
});

test("a picker that is closed halfway changes nothing, and opens again", async () => {
  await openWizard();
  await tap("Later", "radio");
  answer(isIos ? "datetime" : "date", Date.now() + DAY_MS);
  if (isIos) await tap("Close");
  else act(() => shownPicker().onDismiss?.());
  expect(screen.getByRole("radio", { name: "Now" })).toBeChecked();

  await startLater(Date.now() + DAY_MS);
  expect(screen.getByRole("radio", { name: "Later" })).toBeChecked();
});

test("a start time that has passed by Create leads back to its field", async () => {
  const server = await openWizard();
  await type("Battle name", "Push day");
  await startLater(Date.now() + MINUTE_MS / 2);
  await tap("Next");
  await pick("Bench press");
  await tap("Next");
  await tap("Next");
  await pass(MINUTE_MS);
  await tap("Create");
  await expectText("Pick a start time in the future.");
  expect(server.createAttempts).toEqual([]);
});
