import { expect, test } from "vitest";
import { liveGym, scores } from "./support/gym";
import { FETCH, NO_SIGNAL, only } from "./support/Link";

test.each([1, 6])(
  "after a restore that loses five sets, the app follows the server through %i more",
  async (count) => {
    const { phone, id, backUp } = await liveGym({}, { isRestorable: true });
    const restore = await backUp();
    for (let set = 0; set < 5; set++) await phone.log(id, 100, 5);
    await phone.sendAll();
    await restore();

    for (let set = 0; set < count; set++) await phone.log(id, 60, 10);
    await phone.sendAll();
    const expected = Array.from({ length: count }, () => "60x10 saved");
    await expect.poll(() => phone.rows(id)).toEqual(expected);
    expect(scores(phone.battle(id))[0]).toBe(`Bo ${600 * count}`);

    await phone.refresh(id);
    phone.link.cut();
    await phone.restart();
    expect(phone.rows(id)).toEqual(expected);
  },
);

test("a battle made after the backup leaves the list and the device", async () => {
  const { phone, id, bo, backUp } = await liveGym({}, { isRestorable: true });
  const restore = await backUp();
  const lost = (await bo.create()).battle.id;
  await phone.refreshList();
  await phone.refresh(lost);
  await restore();

  await phone.refreshList();
  await expect.poll(() => phone.list.map((row) => row.id)).toEqual([id]);
  await expect.poll(() => [...phone.disk.values].join()).not.toContain(lost);
});

test("a battle that ends after a restore is reported once and shown as the server has it", async () => {
  const { phone, id, bo, backUp, setTime } = await liveGym(
    {},
    { isRestorable: true },
  );
  const restore = await backUp();
  for (let set = 0; set < 5; set++) await phone.log(id, 100, 5);
  await phone.sendAll();
  await restore();

  setTime("18:46");
  await phone.trySending();
  await expect.poll(() => phone.account.state.reported[id]).toBe(true);
  await expect.poll(() => phone.rows(id)).toEqual([]);
  expect(phone.battle(id).battle).toEqual((await bo.read(id)).battle);
});

test("an app that is closed just as it learns of a restore still ends on the server's sets", async () => {
  const { phone, id, backUp } = await liveGym({}, { isRestorable: true });
  const restore = await backUp();
  for (let set = 0; set < 5; set++) await phone.log(id, 100, 5);
  await phone.sendAll();
  await phone.refresh(id);
  await restore();
  phone.link.weather = only(FETCH, NO_SIGNAL);
  await phone.log(id, 60, 10);
  await phone.sendAll();
  await phone.restart();

  phone.link.mend();
  await phone.refresh(id);
  expect(phone.rows(id)).toEqual(["60x10 saved"]);
});

test("someone removed after the backup is in the battle again", async () => {
  const { phone, id, ann, bo, backUp } = await liveGym(
    {},
    { isRestorable: true },
  );
  const restore = await backUp();
  await ann.send("DELETE", `/battles/${id}/participants/${bo.id}`);
  await phone.refresh(id);
  expect(phone.battle(id).removal).toBeDefined();
  await restore();

  await phone.refreshList();
  await expect.poll(() => phone.battle(id).removal).toBeUndefined();
});
