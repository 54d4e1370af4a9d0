import type { Page } from "@playwright/test";
import {
  type Battle,
  DAY_MS,
  LOBBY_MINUTES,
  MINUTE_MS,
  type NewBattle,
} from "@workout-battle/core/rules";
import type { Gym, Lifter } from "./support/Gym";
import type { Link } from "./support/Link";
import {
  button,
  heading,
  offlineNote,
  openBattle,
  pickExercise,
  shownText,
  standings,
  typeSet,
} from "./support/screens";
import { expect, test } from "./support/test";

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

interface Lobby {
  ann: Lifter;
  bo: Lifter;
  annLink: Link;
  boLink: Link;
  battle: Battle;
}

/** Ann hosts Bo, and each has the lobby open over a link that the test can spoil. */
async function meet(gym: Gym, plan: Partial<NewBattle> = {}): Promise<Lobby> {
  // Whoever leaves or is removed loses the socket, and asks the server why.
  gym.expectError(/status of 404.*\/battles\//);
  const [annLink, boLink] = await Promise.all([gym.openLink(), gym.openLink()]);
  const [ann, bo] = await Promise.all([
    gym.arrive("Ann", { baseURL: annLink.url }),
    gym.arrive("Bo", { baseURL: boLink.url }),
  ]);
  const battle = await ann.api.createBattle(plan);
  await bo.api.join(battle);
  await Promise.all([ann, bo].map(({ page }) => openBattle(page, battle)));
  return { ann, bo, annLink, boLink, battle };
}

function startIn(ms: number): string {
  return new Date(Date.now() + ms).toISOString();
}

function alert(page: Page): ReturnType<Page["getByRole"]> {
  return page.getByRole("alert").filter({ visible: true });
}

test("the host changes the duration in four taps, and the code, people and start stay", async ({
  gym,
}) => {
  const { ann, bo, battle } = await meet(gym);
  await expect(button(bo.page, "Edit")).toHaveCount(0);

  await button(ann.page, "Edit").tap();
  await button(ann.page, "Change duration, 45 min").tap();
  await ann.page.getByRole("radio", { name: "2 h" }).tap();
  await button(ann.page, "Save").tap();

  await expect(button(ann.page, "Start now")).toBeVisible();
  await expect(shownText(bo.page, "2 h")).toBeVisible();
  const { battle: edited, leaderboard } = await ann.api.read(battle);
  expect(edited).toMatchObject({
    code: battle.code,
    startAt: battle.startAt,
    durationMinutes: 120,
  });
  expect(leaderboard).toHaveLength(2);
  await button(ann.page, "Back").tap();
  await expect(heading(ann.page, "Battles")).toBeVisible();
});

test("an edit without signal keeps the changes, and its error goes when the signal returns", async ({
  gym,
}) => {
  const { ann, bo, annLink } = await meet(gym);
  await button(ann.page, "Edit").click();
  await button(ann.page, /^Change mode/).click();
  await ann.page.getByRole("radio", { name: /First to finish/ }).click();
  await button(ann.page, "Next").click();
  await expect(heading(ann.page, "Set the targets")).toBeVisible();

  annLink.set("cut");
  await button(ann.page, "Save").click();
  await expect(alert(ann.page)).toHaveText("Can't reach server");
  annLink.set("up");
  await expect(alert(ann.page)).toHaveCount(0);
  await button(ann.page, "Save").click();

  await expect(shownText(bo.page, "3 sets of at least 5 reps")).toBeVisible();
});

test("a guest who was offline with the old plan learns the new one, and which set no longer fits", async ({
  gym,
}) => {
  gym.expectError(/status of 40[09]/);
  const { ann, bo, boLink, battle } = await meet(gym);
  await bo.page.clock.install();
  await openBattle(bo.page, battle);
  boLink.set("cut");
  await expect(offlineNote(bo.page)).toBeVisible();

  await button(ann.page, "Edit").click();
  await button(ann.page, /^Change exercises/).click();
  await button(ann.page, "Remove Bench press").click();
  await pickExercise(ann.page, "Leg press");
  await button(ann.page, "Save").click();
  await expect(button(ann.page, "Start now")).toBeVisible();

  // Bo's phone reaches the start that it knows, and he logs the lift that it knows.
  await bo.page.clock.fastForward(LOBBY_MINUTES * MINUTE_MS);
  await typeSet(bo.page, 100, 5);
  boLink.set("up");

  await expect(button(bo.page, "About Leg press")).toBeVisible();
  await expect(shownText(bo.page, /100 kg × 5/)).toBeVisible();
  await expect(shownText(bo.page, /^Bench press · /)).toBeVisible();
  expect(await bo.api.storedSets(battle)).toEqual([]);
});

test("a start that beats the edit says so, and the plan stays", async ({
  gym,
}) => {
  const { ann, battle } = await meet(gym);
  await button(ann.page, "Edit").click();
  await button(ann.page, /^Change duration/).click();
  await ann.page.getByRole("radio", { name: "2 h" }).click();

  await ann.api.call("POST", `/battles/${battle.id}/start`);

  await expect(shownText(ann.page, "The battle has started")).toBeVisible();
  await button(ann.page, "Open the battle").click();
  await expect(button(ann.page, /^Add set/)).toBeVisible();
  expect((await ann.api.read(battle)).battle.durationMinutes).toBe(45);
});

test("an edit survives a reload of its address, and asks before changes are dropped", async ({
  gym,
}) => {
  const { ann, battle } = await meet(gym);
  await button(ann.page, "Edit").click();
  await expect(button(ann.page, "Save")).toBeVisible();
  await ann.page.reload();
  await button(ann.page, "Change name").click();
  await ann.page.getByRole("textbox", { name: "Battle name" }).fill("Other");
  await button(ann.page, "Back").click();
  await expect(heading(ann.page, "Other")).toBeVisible();
  await button(ann.page, "Back").click();
  await button(ann.page, "Discard").click();

  await expect(button(ann.page, "Save")).toHaveCount(0);
  expect((await ann.api.read(battle)).battle.name).toBe(battle.name);
});

test("a guest leaves once there is signal, and the seat is freed", async ({
  gym,
}) => {
  const { ann, bo, boLink } = await meet(gym);
  await expect(shownText(ann.page, "2 of 4")).toBeVisible();
  await expect(button(ann.page, "Leave battle")).toHaveCount(0);

  boLink.set("cut");
  await button(bo.page, "Leave battle").click();
  await button(bo.page, "Yes, leave").click();
  await expect(alert(bo.page)).toHaveText("Can't reach server");
  boLink.set("up");
  await expect(offlineNote(bo.page)).toBeHidden();
  await button(bo.page, "Leave battle").click();
  await button(bo.page, "Yes, leave").click();

  await expect(shownText(bo.page, /^No battles yet/)).toBeVisible();
  await expect(shownText(ann.page, "1 of 4")).toBeVisible();
});

test("a guest who leaves a live battle comes back with their sets", async ({
  gym,
}) => {
  const { ann, bo, battle } = await meet(gym);
  await button(ann.page, "Start now").click();
  await typeSet(bo.page, 100, 5);
  await expect(standings(ann.page).first()).toContainText("500 kg");

  await button(bo.page, "Leave battle").click();
  await button(bo.page, "Yes, leave").click();
  await expect(standings(ann.page)).toHaveCount(1);

  await bo.page.goto(`/join/${battle.code}`);
  await expect(standings(bo.page).first()).toContainText("500 kg");
  await expect(standings(ann.page)).toHaveCount(2);
});

test("a guest who is removed while offline is told when the signal returns", async ({
  gym,
}) => {
  const { ann, bo, boLink } = await meet(gym);
  await expect(button(bo.page, /^Remove/)).toHaveCount(0);
  boLink.set("cut");

  await button(ann.page, "Remove Bo").click();
  await button(ann.page, "Yes, remove").click();
  await expect(shownText(ann.page, "1 of 4")).toBeVisible();
  boLink.set("up");

  await expect(heading(bo.page, /removed you/)).toBeVisible();
  await button(bo.page, "Dismiss").click();
  await expect(shownText(bo.page, /^No battles yet/)).toBeVisible();
});

test("a set logged offline by someone who was removed is kept, and counts on joining again", async ({
  gym,
}) => {
  const { ann, bo, boLink, battle } = await meet(gym);
  await button(ann.page, "Start now").click();
  await expect(button(bo.page, /^Add set/)).toBeVisible();
  boLink.set("cut");
  await typeSet(bo.page, 100, 5);

  await standings(ann.page).filter({ hasText: "Bo" }).click();
  await button(ann.page, "Remove Bo").click();
  await button(ann.page, "Yes, remove").click();
  await expect(standings(ann.page)).toHaveCount(1);
  boLink.set("up");

  await expect(heading(bo.page, /removed you/)).toBeVisible();
  await expect(shownText(bo.page, /100 kg × 5/)).toBeVisible();
  await button(bo.page, "Join again").click();
  await expect(standings(ann.page).first()).toContainText("500 kg");
  expect(await bo.api.storedSets(battle)).toEqual(["100x5"]);
});

test("a guest runs a battle again in two taps, and its host meets the free limit", async ({
  gym,
}) => {
  const targets = {
    bench_press: { sets: 3, minReps: 10, minWeightKg: 40 },
    plank: { sets: 3, minReps: 6 },
  };
  const plan = {
    mode: "first_to_finish" as const,
    durationMinutes: 50,
    exerciseIds: Object.keys(targets),
    targets,
  };
  const { ann, bo, boLink, battle } = await meet(gym, plan);
  await bo.api.call("PATCH", "/me", { unit: "lb" });
  await ann.api.cancel(battle);
  const unitHeard = bo.page.waitForResponse("**/me");
  await bo.page.reload();
  await (await unitHeard).finished();
  await expect(button(bo.page, "Run it again")).toBeVisible();

  boLink.set("cut");
  await button(bo.page, "Run it again").click();
  await expect(button(bo.page, /^Change start, In 15 min/)).toBeVisible();
  await expect(shownText(bo.page, /88\.19 lb \(40 kg\)/)).toBeVisible();
  boLink.set("up");
  await button(bo.page, "Create").click();

  await expect(button(bo.page, "Start now")).toBeVisible();
  await bo.page.waitForURL(
    ({ pathname }) =>
      pathname.startsWith("/app/battle/") && !pathname.endsWith(battle.id),
  );
  const id = String(bo.page.url().split("/").pop());
  const { battle: again } = await bo.api.read({ ...battle, id });
  expect(again).toMatchObject({ ...plan, name: battle.name, state: "lobby" });
  expect(again.hostId).toBe(bo.api.user.id);

  await ann.api.createBattle({ name: "Another one" });
  await ann.page.reload();
  await button(ann.page, "Run it again").click();
  await expect(button(ann.page, "Buy premium")).toBeVisible();
});

test("Start now asks first when the start is far off, and its error goes with the signal's return", async ({
  gym,
}) => {
  const { ann, bo, annLink, battle } = await meet(gym, {
    startAt: startIn(2 * DAY_MS),
  });
  await button(ann.page, "Start now").click();
  await button(ann.page, "Keep waiting").click();
  expect((await ann.api.read(battle)).battle.state).toBe("lobby");

  annLink.set("cut");
  await expect(offlineNote(ann.page)).toBeVisible();
  await button(ann.page, "Start now").click();
  await button(ann.page, "Yes, start now").click();
  await expect(alert(ann.page)).toHaveText("Can't reach server");
  annLink.set("up");
  await expect(alert(ann.page)).toHaveCount(0);

  await button(ann.page, "Start now").click();
  await button(ann.page, "Yes, start now").click();
  await expect(button(bo.page, /^Add set/)).toBeVisible();
});

test("a question that is open when the battle starts does not go without a word", async ({
  gym,
}) => {
  const { ann, bo, battle } = await meet(gym);
  await button(ann.page, "Remove Bo").click();
  await button(bo.page, "Leave battle").click();
  await expect(button(bo.page, "Yes, leave")).toBeVisible();

  await ann.api.call("POST", `/battles/${battle.id}/start`);

  await Promise.all([
    expect(alert(ann.page)).toContainText("you removed nobody"),
    expect(alert(bo.page)).toContainText("you didn't leave"),
  ]);
});

test("on a small phone the host sees the invite first, and a guest the targets", async ({
  gym,
}) => {
  const [ann, bo] = await Promise.all([
    gym.arrive("Ann", SMALL_PHONE),
    gym.arrive("Bo", SMALL_PHONE),
  ]);
  const battle = await ann.api.createBattle({
    mode: "first_to_finish",
    exerciseIds: ["bench_press", "plank"],
    targets: {
      bench_press: { sets: 3, minReps: 10, minWeightKg: 40 },
      plank: { sets: 3, minReps: 6 },
    },
  });
  await bo.api.join(battle);
  await Promise.all([ann, bo].map(({ page }) => openBattle(page, battle)));

  await expect(button(ann.page, "Share invite")).toBeInViewport({ ratio: 1 });
  for (const target of [
    "3 sets of at least 10 reps, with 40 kg or more",
    "3 sets of 60 s",
  ])
    await expect(shownText(bo.page, target)).toBeInViewport({ ratio: 1 });
  await button(bo.page, "About Plank").click();
  await expect(heading(bo.page, "How to do it")).toBeVisible();
});
