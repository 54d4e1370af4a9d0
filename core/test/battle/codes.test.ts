import { expect, test } from "vitest";
import { codeSchema, inviteLink, makeCode, readInvite } from "../../src/rules";

test("every symbol of a code is equally likely, and none is 0, O, 1 or I", () => {
  const codes = Array.from({ length: 256 }, (_, byte) =>
    makeCode((count) => new Uint8Array(count).fill(byte)),
  );
  for (const code of codes) {
    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect(codes.filter((other) => other === code)).toHaveLength(8);
  }
});

test("a typed code forgives case, spaces and dashes", () => {
  expect(codeSchema.parse(" k7m-2qx ")).toBe("K7M2QX");
});

test("an invite link has one slash before its path", () => {
  expect(inviteLink("https://gym.example/", "K7M2QX")).toBe(
    "https://gym.example/join/K7M2QX",
  );
});

test.each([
  "k7m2qx",
  "https://gym.example/join/K7M2QX",
  "http://192.168.1.5:8080/join/k7m2qx/?from=chat",
  "workoutbattle://join/K7M2QX",
])("%s invites to K7M2QX", (text) => {
  expect(readInvite(text)).toBe("K7M2QX");
});

test.each(["", "K7M2Q", "K7M2QXX", "https://gym.example/menu", "WIFI:S:Gym;;"])(
  "%j is no invite",
  (text) => {
    expect(readInvite(text)).toBeNull();
  },
);
