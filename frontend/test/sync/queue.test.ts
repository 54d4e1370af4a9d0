import { describe, expect, test } from "vitest";
import { startBattle } from "@/state/battles/actions";
import { Client } from "../../../backend/test/support/client";
import { messageOf } from "@/api/errors";
import { liveGym, scores } from "./support/gym";
import {
  LOSES_ANSWERS,
  NEVER_ANSWERS,
  NO_SIGNAL,
  only,
  type Reply,
  SAVE,
} from "./support/Link";

const LOGIN_PAGE = { body: "<h1>Welcome to Gym Wi-Fi</h1>", type: "text/html" };

describe("bad signal", () => {
  test("three sets logged offline survive a restart, then sync once each and in order", async () => {
    const { phone, id, bo } = await liveGym();
    phone.link.cut();
    for (const reps of [5, 6, 7]) await phone.log(id, 100, reps);
    await phone.restart();
    expect(phone.rows(id)).toEqual([
      "100x5 pending",
      "100x6 pending",
      "100x7 pending",
    ]);

    await phone.regainSignal();
    expect((await bo.read(id)).sets.map(({ reps }) => reps)).toEqual([5, 6, 7]);
    expect(scores(phone.battle(id))[0]).toBe("Bo 1800");
    expect(phone.disk.queueKeys).toEqual([]);
  });

  test("a save whose answer is lost makes one set, and two real ones make two", async () => {
    const { phone, id, bo } = await liveGym();
    phone.link.weather = only(SAVE, LOSES_ANSWERS);
    await phone.log(id, 100, 5);
    await phone.log(id, 100, 5);
    await phone.trySending();
    await phone.regainSignal();
    expect(scores(await bo.read(id))[0]).toBe("Bo 1000");
  });

  test.each<[string, Reply]>([
    ["a login page answering 200", { status: 200, ...LOGIN_PAGE }],
    ["a login page answering 401", { status: 401, ...LOGIN_PAGE }],
    ["a login page answering 403", { status: 403, ...LOGIN_PAGE }],
    ["someone else's JSON", { status: 200, body: '{"ok":true}' }],
    ["an empty answer", { status: 204, body: "" }],
    [
      "a 429",
      {
        status: 429,
        body: '{"code":"too_many_requests","reason":"Slow down."}',
      },
    ],
    [
      "a 503",
      {
        status: 503,
        body: '{"code":"database_unavailable","reason":"Try again."}',
      },
    ],
  ])(
    "%s keeps the set and the session, and it is retried unprompted",
    async (_name, reply) => {
      const { phone, id } = await liveGym();
      phone.link.weather = () => reply;
      await phone.log(id, 100, 5);
      await phone.trySending();
      expect(phone.rows(id)).toEqual(["100x5 pending"]);
      expect(phone.messages).toEqual([]);

      phone.link.mend();
      await expect.poll(() => phone.rows(id)).toEqual(["100x5 saved"]);
    },
  );

  test("a request that is never answered times out and is retried", async () => {
    const { phone, id } = await liveGym();
    phone.link.weather = only(SAVE, (call) => {
      phone.link.mend();
      return NEVER_ANSWERS(call);
    });
    await phone.log(id, 100, 5);
    await phone.sendAll();
    expect(phone.rows(id)).toEqual(["100x5 saved"]);
  });

  test("trouble in one battle does not hold up another's sets", async () => {
    const { phone, id, bo } = await liveGym();
    const other = (await bo.create()).battle.id;
    await startBattle(phone.account, other);
    phone.link.weather = only(new RegExp(id), NO_SIGNAL);
    await phone.log(id, 100, 5);
    await phone.log(other, 60, 10);
    await phone.trySending();
    expect([phone.rows(id), phone.rows(other)]).toEqual([
      ["100x5 pending"],
      ["60x10 saved"],
    ]);
  });
});

describe("storage", () => {
  test("a write that the device refuses is an error, and nothing is sent", async () => {
    const { phone, id } = await liveGym();
    phone.disk.isFull = true;
    const outcome = phone.log(id, 100, 5).catch(messageOf);
    expect(phone.rows(id)).toEqual(["100x5 pending"]);
    expect(await outcome).toMatch(/^Couldn't save the set on this device/);
    await phone.trySending();
    expect(phone.rows(id)).toEqual([]);
    expect(phone.link.callsTo(SAVE)).toEqual([]);
  });

  test("a full device still sends what it has queued", async () => {
    const { phone, id } = await liveGym();
    phone.link.cut();
    await phone.log(id, 100, 5);
    phone.disk.isFull = true;
    await phone.regainSignal();
    expect(phone.rows(id)).toEqual(["100x5 saved"]);
  });

  test("two tabs keep each other's entries, and either sends them", async () => {
    const { phone: tab, id, bo, newPhone, advance } = await liveGym();
    const otherTab = await newPhone(bo, { disk: tab.disk });
    tab.link.cut();
    otherTab.link.cut();
    await tab.log(id, 100, 5);
    advance(1000);
    await otherTab.log(id, 60, 10);
    await tab.regainSignal();
    await otherTab.trySending();

    expect(scores(await bo.read(id))[0]).toBe("Bo 1100");
    for (const each of [tab, otherTab])
      expect(each.rows(id)).toEqual(["100x5 saved", "60x10 saved"]);
  });
});

describe("the queue belongs to its user", () => {
  test("it survives a 401, and syncs after signing in again", async () => {
    const { phone, id, bo, server } = await liveGym();
    phone.link.cut();
    await phone.log(id, 100, 5);
    await phone.log(id, 100, 6);
    await new Client(server.url, phone.account.token).post("/auth/sign-out");
    phone.link.mend();
    phone.session.wake();
    await expect.poll(() => phone.session.state.user).toBeNull();

    await phone.session.signInLocally("Ignored");
    await phone.sendAll();
    expect(scores(await bo.read(id))[0]).toBe("Bo 1100");
  });

  test("it survives a sign-out, and another account on the device neither sees nor sends it", async () => {
    const { phone, id, ann, newPhone } = await liveGym();
    phone.link.cut();
    await phone.log(id, 100, 5);
    await phone.session.signOut();
    phone.disk.values.delete("deviceKey");

    const annsTurn = await newPhone(ann, { disk: phone.disk });
    await annsTurn.trySending();
    expect(annsTurn.rows(id)).toEqual([]);
    expect(scores(await ann.read(id))).toEqual(["Ann 0", "Bo 0"]);
    expect(phone.disk.queueKeys).toHaveLength(1);
  });

  test("deleting the account removes its data from the device", async () => {
    const { phone, id } = await liveGym();
    phone.link.weather = only(SAVE, NO_SIGNAL);
    await phone.log(id, 100, 5);
    await phone.session.deleteAccount();
    expect(
      [...phone.disk.values.keys()].filter((key) =>
        /^(user|session)/.test(key),
      ),
    ).toEqual([]);
    expect(phone.session.state).toMatchObject({
      user: null,
      rememberedName: null,
    });
  });
});
