import { errorSchema } from "@workout-battle/core";
import fc from "fast-check";
import { OAuth2Server } from "oauth2-mock-server";
import { expect, onTestFinished, test } from "vitest";
import { type Client } from "../support/client";
import { testServer } from "../support/server";
import { malformedRequests, type RawRequest } from "./support/malformed";
import {
  REQUESTS,
  type RequestParts,
  type Route,
  ROUTES,
  type Scene,
  setScene,
} from "./support/routes";

const SEED = 20_270_301;
/** A route with a body has more ways to go wrong. */
const RUNS = { withBody: 500, without: 100 };

async function googleOnlyClient(): Promise<Client> {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate("RS256");
  await provider.start(0, "127.0.0.1");
  onTestFinished(() => provider.stop());
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  const server = await testServer({
    GOOGLE_CLIENT_IDS: "web",
    GOOGLE_ISSUER: provider.issuer.url,
    RATE_LIMITS: "off",
  });
  return server.nobody;
}

/** Gives a caller for each request, so that none is turned away before its input is read. */
async function callersFor(
  route: Route,
  { server, ann }: Scene,
): Promise<() => Promise<Client>> {
  const usesUpItsCaller: Route[] = [
    "POST /auth/sign-out",
    "DELETE /me",
    "POST /battles",
    "POST /battles/join",
  ];
  if (usesUpItsCaller.includes(route)) return () => server.signIn("Cy");
  const caller = route === "POST /auth/google" ? await googleOnlyClient() : ann;
  return async () => caller;
}

async function expectCleanAnswer(
  { url, token }: Client,
  { method, path, contentType = "", body }: RawRequest,
): Promise<void> {
  const response = await fetch(url + path, {
    method,
    headers: { authorization: `Bearer ${token}`, "content-type": contentType },
    body,
  });
  const answer = await response.text();
  expect(response.status, answer).toBeLessThan(500);
  if (!response.ok)
    expect(errorSchema.strict().parse(JSON.parse(answer)).reason).not.toBe("");
}

test.each(ROUTES)(
  "%s answers malformed input with a reason, never a 500",
  async (route) => {
    const scene = await setScene(await testServer({ RATE_LIMITS: "off" }));
    const { ann, bo, id } = scene;
    const rivalSet = (await bo.log(id, 70, 5)).set;
    const rivalBattle = (await bo.create()).battle;
    const sound = (): RequestParts => REQUESTS[route](scene);
    const nextCaller = await callersFor(route, scene);

    await fc.assert(
      fc.asyncProperty(
        malformedRequests(route, sound, [bo.id, rivalSet.id, rivalBattle.id]),
        async (request) => expectCleanAnswer(await nextCaller(), request),
      ),
      {
        seed: SEED,
        numRuns: sound().body ? RUNS.withBody : RUNS.without,
        endOnFailure: true,
      },
    );

    expect((await bo.read(id)).sets).toContainEqual(rivalSet);
    expect((await bo.read(rivalBattle.id)).battle).toEqual(rivalBattle);
    expect((await ann.read(id)).leaderboard).toHaveLength(2);
  },
  120_000,
);
