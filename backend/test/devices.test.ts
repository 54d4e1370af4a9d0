import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { newSet, type Player, refusalOf } from "./support/client";
import { at, liveDuel, scores, testServer } from "./support/server";

const IN_TIME = { loggedAt: at("18:20") };

/** Cy has a phone and a laptop, and joins at 18:10. Ann and Bo report as soon as it ends. */
async function twoDevices(phoneId?: string) {
  const { server, ann, bo, id, code } = await liveDuel();
  const phone = await server.signIn("Cy", undefined, phoneId);
  const laptop = await server.signIn(
    "Cy",
    phone.deviceKey,
    phoneId && randomUUID(),
  );
  server.setTime(at("18:10"));
  await laptop.join(code);
  return {
    server,
    id,
    phone,
    laptop,
    signInAgain: (deviceId = phoneId) =>
      server.signIn("Cy", phone.deviceKey, deviceId),
    async end() {
      server.setTime(at("18:46"));
      await ann.act(id, "synced");
      await bo.act(id, "synced");
    },
    isFinal: async () => (await ann.read(id)).battle.final,
  };
}

function signOut(device: Player, body?: object): Promise<unknown> {
  return device.post("/auth/sign-out", body);
}

describe.each([
  ["that name themselves", randomUUID()],
  ["that name nothing", undefined],
])("two devices %s", (_, phoneId) => {
  test("a report closes only that device's writes, and the last one makes the result final", async () => {
    const { id, phone, laptop, end, isFinal } = await twoDevices(phoneId);
    await phone.log(id, 100, 5);
    await laptop.log(id, 100, 5);
    await end();

    const reported = await laptop.act(id, "synced");
    expect(reported.leaderboard[0]).toMatchObject({
      displayName: "Cy",
      synced: false,
    });
    expect(await laptop.act(id, "synced")).toEqual(reported);
    expect(
      refusalOf(await laptop.tryLog(id, newSet(100, 5, IN_TIME))).code,
    ).toBe("already_reported");
    expect(scores(await phone.log(id, 100, 5, IN_TIME))).toContain("Cy 1500");
    expect(await isFinal()).toBe(false);
    await phone.act(id, "synced");
    expect(await isFinal()).toBe(true);
  });

  test("a delete and a set that wait on a signed-out device count when it signs in after the end", async () => {
    const { id, phone, laptop, signInAgain, end } = await twoDevices(phoneId);
    const { set } = await phone.log(id, 100, 50);
    await signOut(phone);
    expect((await phone.get("/me")).status).toBe(401);
    await end();
    await laptop.post(`/battles/${id}/synced?idle=true`);

    const returned = await signInAgain();
    await returned.remove(set.id, at("18:19"));
    expect(scores(await returned.log(id, 100, 5, IN_TIME))).toContain("Cy 500");
    // A new session without a device id may be another device, so the first is awaited for the 24 hours.
    expect((await returned.act(id, "synced")).battle.final).toBe(
      phoneId !== undefined,
    );
  });

  test("one that has not been used since joining is not awaited", async () => {
    const { id, laptop, end } = await twoDevices(phoneId);
    await end();
    expect((await laptop.act(id, "synced")).battle.final).toBe(true);
  });

  test("one that first signs in after the end is not awaited, and can't speak for the others", async () => {
    const { id, laptop, signInAgain, end, isFinal } = await twoDevices(phoneId);
    await end();
    await signInAgain(randomUUID());
    await (await signInAgain(randomUUID())).act(id, "synced");
    expect(await isFinal()).toBe(false);
    await laptop.act(id, "synced");
    expect(await isFinal()).toBe(true);
  });

  test.each(["before", "after"])(
    "one that signs out idle %s the other's report is not awaited",
    async (order) => {
      const { id, phone, laptop, end, isFinal } = await twoDevices(phoneId);
      await phone.log(id, 100, 5);
      if (order === "before") await signOut(phone, { idle: true });
      await end();
      await laptop.act(id, "synced");
      if (order === "after") await signOut(phone, { idle: true });
      expect(await isFinal()).toBe(true);
    },
  );
});

test("a session from before device ids is recognised by the id that it signs out with", async () => {
  const { id, phone, laptop, signInAgain, end } = await twoDevices();
  const deviceId = randomUUID();
  await phone.log(id, 100, 5);
  await signOut(phone, { deviceId });
  await end();
  expect((await laptop.act(id, "synced")).battle.final).toBe(false);
  expect(
    (await (await signInAgain(deviceId)).act(id, "synced")).battle.final,
  ).toBe(true);
});

test.each(["signed in", "signed out"])(
  "an idle sign-out that arrives late says nothing of the device's next session, now %s",
  async (state) => {
    const { server, id, phone, laptop, signInAgain, end } =
      await twoDevices(randomUUID());
    server.setTime(at("18:15"));
    const next = await signInAgain();
    if (state === "signed out") await signOut(next);
    await signOut(phone, { idle: true });
    await end();
    expect((await laptop.act(id, "synced")).battle.final).toBe(false);
  },
);

test("an idle sign-out also clears the device's earlier sign-out", async () => {
  const { id, phone, laptop, signInAgain, end } =
    await twoDevices(randomUUID());
  await signOut(phone);
  await signOut(await signInAgain(), { idle: true });
  await end();
  expect((await laptop.act(id, "synced")).battle.final).toBe(true);
});

test("a device whose session has expired is still awaited by a battle that it knew of", async () => {
  const server = await testServer();
  const phone = await server.signIn("Ann");
  const { id } = (
    await phone.create({
      startAt: at("17:50", 30),
      durationMinutes: 7 * 24 * 60,
    })
  ).battle;
  server.setTime(at("18:00", 37));
  const laptop = await server.signIn("Ann", phone.deviceKey);
  expect((await phone.get("/me")).status).toBe(401);
  expect((await laptop.act(id, "synced")).battle).toMatchObject({
    state: "finished",
    final: false,
  });
});
