import { expect, test } from "vitest";
import { chooseUnit, refreshUser, setExerciseUnit } from "@/state/preferences";
import { Client } from "../../../backend/test/support/client";
import { liveGym, scores } from "./support/gym";
import { LOSES_ANSWERS, NO_SIGNAL, only } from "./support/Link";
import { type Phone } from "./support/Phone";

const userKeys = ({ disk }: Phone): string[] =>
  [...disk.values.keys()].filter((key) => key.startsWith("user/"));

test("a sign-out without signal ends the session when the signal returns, across a restart", async () => {
  const { phone, server } = await liveGym();
  const oldSession = new Client(server.url, phone.account.token);
  phone.link.cut();
  await phone.session.signOut();
  await phone.restart();
  expect((await oldSession.get("/me")).status).toBe(200);

  phone.link.mend();
  await expect.poll(async () => (await oldSession.get("/me")).status).toBe(401);
  await expect.poll(() => phone.disk.values.has("signOuts")).toBe(false);
});

test("sets that wait on a signed-out phone count although another device has reported", async () => {
  const { phone, id, bo, newPhone, setTime } = await liveGym();
  const tablet = await newPhone(bo);
  await tablet.log(id, 20, 5);
  const slip = await phone.log(id, 100, 50);
  await Promise.all([phone.sendAll(), tablet.sendAll()]);
  await phone.swipe(id, slip);
  await phone.log(id, 100, 5);
  await phone.session.signOut();

  setTime("18:46");
  await tablet.trySending();
  await expect.poll(() => tablet.account.state.reported[id]).toBe(true);
  await phone.signInAgain();
  await phone.sendAll();
  expect(scores(await bo.read(id))[0]).toBe("Bo 600");
});

test.each([
  ["trying again", (phone: Phone) => phone.session.deleteAccount()],
  ["the next launch", (phone: Phone) => phone.restart()],
])(
  "when the answer to a deletion is lost, %s says that the account is gone and clears the device",
  async (_name, next) => {
    const { phone } = await liveGym();
    await phone.session.loadConfig();
    phone.link.weather = (call) =>
      call.line === "DELETE /me" ? LOSES_ANSWERS(call) : null;
    await expect(phone.session.deleteAccount()).rejects.toThrow();
    phone.link.mend();
    await next(phone);

    await expect
      .poll(() => phone.messages)
      .toEqual(["Your account was deleted."]);
    expect(phone.session.state).toMatchObject({
      user: null,
      rememberedName: null,
    });
    expect(userKeys(phone)).toEqual([]);
  },
);

test("a deletion from a session that had already ended deletes nothing, and does not claim to", async () => {
  const { phone, server } = await liveGym();
  await new Client(server.url, phone.account.token).post("/auth/sign-out");
  await expect(phone.session.deleteAccount()).rejects.toThrow(/signed out/);
  expect(phone.session.state).toMatchObject({
    user: null,
    rememberedName: "Bo",
  });
  expect(userKeys(phone)).not.toEqual([]);
});

test("a keychain that fails to answer is an error, not a sign-out", async () => {
  const { phone } = await liveGym();
  phone.disk.pause = (_operation, key) =>
    key === "session" ? Promise.reject(new Error("Locked")) : undefined;
  await expect(phone.restart()).rejects.toThrow(/sign-in on this device/);
  phone.disk.pause = () => undefined;
  await phone.session.start();
  expect(phone.session.state.user?.displayName).toBe("Bo");
});

test("choosing a unit applies to a field that was switched by itself", async () => {
  const { phone } = await liveGym();
  chooseUnit(phone.account, "kg");
  setExerciseUnit(phone.account, "bench_press", "lb");
  expect(phone.account.state.preferences.exerciseUnits).toEqual({
    bench_press: "lb",
  });
  chooseUnit(phone.account, "kg");
  expect(phone.account.state.preferences.exerciseUnits).toEqual({});
});

test("a unit whose save failed outlasts the server's answer to Restore purchases", async () => {
  const { phone } = await liveGym();
  phone.link.weather = only(/^PATCH \/me/, NO_SIGNAL);
  chooseUnit(phone.account, "lb");
  await refreshUser(phone.account);
  phone.session.setUser(await phone.session.api.me.get());
  expect(phone.session.state.user?.unit).toBe("lb");
});

test("a dead link that comes back is noticed without any event", async () => {
  const { phone } = await liveGym();
  phone.link.cut();
  await phone.refreshList();
  const { reconnects } = phone.session.state;
  expect(phone.account.state.listError).toBe("Can't reach server");
  phone.link.mend();
  await expect.poll(() => phone.account.state.listError).toBeNull();
  expect(phone.session.state.reconnects).toBeGreaterThan(reconnects);
});

test("a deletion that never arrived is forgotten once the account answers", async () => {
  const { phone, server } = await liveGym();
  phone.link.cut();
  await expect(phone.session.deleteAccount()).rejects.toThrow();
  await phone.regainSignal();
  await expect.poll(() => userKeys(phone).join()).not.toContain("deleting");

  await new Client(server.url, phone.account.token).post("/auth/sign-out");
  await phone.refreshList();
  await expect
    .poll(() => phone.messages)
    .toEqual([expect.stringMatching(/signed out/)]);
  expect(userKeys(phone)).not.toEqual([]);
});
