import { fireEvent, screen, within } from "@testing-library/react-native";
import { HOUR_MS } from "@workout-battle/core/rules";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { VictoryCard } from "@/components/victory/VictoryCard";
import { TestServer } from "./support/TestServer";
import { expectText, openBattle, pass, tap } from "./support/phone";

const HIDDEN = { includeHiddenElements: true };
const PICTURE = "/cache/victory-card.png";

beforeEach(() => {
  // As react-native-view-shot answers on each platform.
  jest
    .mocked(captureRef)
    .mockResolvedValue(Platform.OS === "ios" ? PICTURE : `file://${PICTURE}`);
});

/** Ann has beaten Bo. Unless the result is final, his phone has not reported. */
async function openVictory({ isFinal = true } = {}): Promise<void> {
  const server = new TestServer();
  const battle = server.hostLiveBattle();
  battle.join("Bo");
  battle.log(server.user.id, {
    exerciseId: "bench_press",
    weightKg: 130,
    reps: 10,
  });
  if (isFinal) battle.finish();
  else jest.setSystemTime(Date.now() + HOUR_MS);
  await openBattle(server);
}

/** Taps share, and returns the words on the card as it is laid out. */
async function shareCard(): Promise<string[]> {
  await tap("Share victory card");
  const card = screen.UNSAFE_getByType(VictoryCard);
  const words = within(card)
    .getAllByText(/./, HIDDEN)
    .map(({ children }) => children.join(""));
  fireEvent(within(card).getByText("Push day", HIDDEN), "layout");
  await pass(400);
  return words;
}

test("the share sheet opens with a picture of the rank and score", async () => {
  await openVictory();
  expect(await shareCard()).toEqual(
    expect.arrayContaining([
      "Winner",
      "Push day",
      expect.stringMatching(/^Max volume · .*\d{4}$/),
      "1st",
      "1300 kg",
    ]),
  );
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(shareAsync).toHaveBeenCalledWith(`file://${PICTURE}`, {
    mimeType: "image/png",
    UTI: "public.png",
  });
  expect(screen.UNSAFE_queryByType(VictoryCard)).toBeNull();
});

test("before the result is final, the card says so and names no winner", async () => {
  await openVictory({ isFinal: false });
  const words = await shareCard();
  expect(words).toContain("Provisional result");
  expect(words).not.toContain("Winner");
});

test("a picture that can't be made is reported", async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error("Out of memory"));
  await openVictory();
  await shareCard();
  await expectText("Couldn't share the card. Try again.");
  expect(shareAsync).not.toHaveBeenCalled();
});

test("a share sheet that fails to open can be tried again", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("No activity"));
  await openVictory();
  await shareCard();
  await expectText("Couldn't share the card. Try again.");
  await shareCard();
  expect(shareAsync).toHaveBeenCalledTimes(2);
});
