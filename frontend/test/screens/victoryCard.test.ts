import { fireEvent, screen, within } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";
import { VictoryCard } from "@/components/victory/VictoryCard";
import { FakeServer } from "./support/FakeServer";
import { expectText, openBattle, pass, tap } from "./support/phone";

const HIDDEN = { includeHiddenElements: true };

/** Taps share on a won battle, and returns the words on the card as it is laid out. */
async function shareVictory(): Promise<string[]> {
  const server = new FakeServer();
  const battle = server.hostLiveBattle();
  battle.join("Bo");
  battle.log(server.user.id, {
    exerciseId: "bench_press",
    weightKg: 130,
    reps: 10,
  });
  battle.finish();
  await openBattle(server);
  await tap("Share victory card");

  const card = screen.UNSAFE_getByType(VictoryCard);
  const words = within(card)
    .getAllByText(/./, HIDDEN)
    .map(({ children }) => children.join(""));
  fireEvent(within(card).getByText("Push day", HIDDEN), "layout");
  await pass(100);
  return words;
}

test("the share sheet opens with a picture of the rank and score", async () => {
  jest.mocked(captureRef).mockResolvedValue("/cache/victory-card.png");
  expect(await shareVictory()).toEqual(
    expect.arrayContaining([
      "Push day",
      expect.stringMatching(/^Max volume · \d/),
      "1st",
      "1300 kg",
    ]),
  );
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///cache/victory-card.png",
    expect.objectContaining({ mimeType: "image/png" }),
  );
});

test("a picture that can't be made is reported", async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error("Out of memory"));
  await shareVictory();
  await expectText("Couldn't share the card. Try again.");
  expect(shareAsync).not.toHaveBeenCalled();
});
