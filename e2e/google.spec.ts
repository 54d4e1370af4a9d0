import type { Page } from "@playwright/test";
import { type MutableRedirectUri, OAuth2Server } from "oauth2-mock-server";
import { offlineCopyReady } from "./support/firstVisit";
import type { Gym } from "./support/Gym";
import { button, heading, shownText } from "./support/screens";
import { expect, test as base } from "./support/test";

const CLIENT_ID = "web-client";

const test = base.extend<{ provider: OAuth2Server }>({
  provider: async ({ playwright: _playwright }, provide) => {
    const provider = new OAuth2Server();
    await provider.issuer.keys.generate("RS256");
    await provider.start(0, "127.0.0.1");
    provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
    await provide(provider);
    await provider.stop();
  },
  settings: async ({ provider }, provide) => {
    await provide({
      GOOGLE_CLIENT_IDS: CLIENT_ID,
      GOOGLE_ISSUER: String(provider.issuer.url),
    });
  },
});

/** Opens Sign-in. The provider's page waits for a choice, as Google's account chooser does. */
async function openSignIn(
  gym: Gym,
  provider: OAuth2Server,
  path = "/",
): Promise<Page> {
  gym.allowOrigin(String(provider.issuer.url));
  const page = await gym.newPhone();
  await page.context().route("**/authorize?*", (route) =>
    route.request().url().endsWith("&chosen")
      ? route.continue()
      : route.fulfill({
          contentType: "text/html",
          body: `<link rel="icon" href="data:,"><a href="${route.request().url()}&chosen">Ann Lee</a>`,
        }),
  );
  await page.goto(path);
  return page;
}

async function openPopup(page: Page): Promise<Page> {
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    button(page, "Sign in with Google").click(),
  ]);
  await popup.getByRole("link").waitFor();
  return popup;
}

/** The provider has only the code flow, so its redirect is given the fragment of the ID token flow. */
async function answer(
  provider: OAuth2Server,
  popup: Page,
  fields: Record<string, string>,
): Promise<void> {
  provider.service.once(
    "beforeAuthorizeRedirect",
    ({ url }: MutableRedirectUri) => {
      const state = url.searchParams.get("state") ?? "";
      url.search = "";
      url.hash = String(new URLSearchParams({ state, ...fields }));
    },
  );
  await popup.getByRole("link").click({ noWaitAfter: true });
}

async function chooseAnn(
  provider: OAuth2Server,
  page: Page,
  claims: object = {},
): Promise<Page> {
  const popup = await openPopup(page);
  const asked = new URL(popup.url()).searchParams;
  expect(asked.get("response_type")).toBe("id_token");
  expect(asked.get("redirect_uri")).toBe(
    new URL("/app/google", page.url()).href,
  );
  const idToken = await provider.issuer.buildToken({
    scopesOrTransform: (_header, payload) =>
      Object.assign(
        payload,
        {
          sub: "1001",
          name: "Ann Lee",
          aud: asked.get("client_id"),
          nonce: asked.get("nonce"),
        },
        claims,
      ),
  });
  await answer(provider, popup, { id_token: idToken });
  return popup;
}

async function expectSignedOut(page: Page): Promise<void> {
  await expect(button(page, "Sign in with Google")).toBeEnabled();
  expect(await page.evaluate(() => localStorage.getItem("session"))).toBeNull();
}

test("one button signs in through the popup, and the session outlives a reload", async ({
  gym,
  provider,
}) => {
  const page = await openSignIn(gym, provider);
  await expect(page.getByRole("button")).toHaveCount(1);
  const popup = await chooseAnn(provider, page);

  await expect(button(page, "New battle")).toBeVisible();
  await expect.poll(() => popup.isClosed()).toBe(true);
  await page.goto("/app/profile");
  await expect(heading(page, "Ann Lee")).toBeVisible();
});

test("closing the popup or declining stores nothing, and the next try works", async ({
  gym,
  provider,
}) => {
  const page = await openSignIn(gym, provider);
  await (await openPopup(page)).close();
  await expectSignedOut(page);

  await answer(provider, await openPopup(page), { error: "access_denied" });
  await expectSignedOut(page);
  await expect(page.getByText(/Try again|Can't reach server/)).toHaveCount(0);

  await chooseAnn(provider, page);
  await expect(button(page, "New battle")).toBeVisible();
});

test("a network failure shows Can't reach server", async ({
  gym,
  provider,
}) => {
  gym.expectLostConnections();
  const page = await openSignIn(gym, provider);
  await page.route("**/auth/google", (route) => route.abort());
  await chooseAnn(provider, page);

  await expect(shownText(page, "Can't reach server")).toBeVisible();
  await expectSignedOut(page);
});

for (const signal of ["cut", "stalled"] as const) {
  test(`with the link ${signal} after Sign-in has opened, no window opens and the button recovers`, async ({
    gym,
    provider,
  }) => {
    const link = await gym.openLink();
    const page = await openSignIn(gym, provider, link.url);
    await expectSignedOut(page);
    link.set(signal, "everything");
    await button(page, "Sign in with Google").click();

    await expect(shownText(page, "Can't reach server")).toBeVisible();
    await expectSignedOut(page);
    expect(page.context().pages()).toEqual([page]);

    link.set("up");
    await chooseAnn(provider, page);
    await expect(button(page, "New battle")).toBeVisible();
  });
}

test("when the browser blocks the window, the next tap opens it without waiting for the server", async ({
  gym,
  provider,
}) => {
  const page = await openSignIn(gym, provider);
  await page.evaluate(() => {
    const { open } = window;
    window.open = () => {
      window.open = open;
      return null;
    };
  });
  await button(page, "Sign in with Google").click();
  await expect(shownText(page, /Tap again/)).toBeVisible();

  await page.route("**/config", () => undefined);
  await chooseAnn(provider, page);
  await expect(button(page, "New battle")).toBeVisible();
});

const BAD_CLAIMS = {
  "for another app": { aud: "other-client" },
  "from another issuer": { iss: "https://issuer.example" },
  "that has expired": { exp: 1 },
  "of another attempt": { nonce: "other-nonce" },
};
for (const [flaw, claims] of Object.entries(BAD_CLAIMS)) {
  test(`a token ${flaw} is refused with the server's reason`, async ({
    gym,
    provider,
  }) => {
    gym.expectError(/status of 401/);
    const page = await openSignIn(gym, provider);
    const [refusal] = await Promise.all([
      page.waitForResponse("**/auth/google"),
      chooseAnn(provider, page, claims),
    ]);

    expect(refusal.status()).toBe(401);
    const { reason } = (await refusal.json()) as { reason: string };
    await expect(shownText(page, reason)).toBeVisible();
    await expectSignedOut(page);
  });
}

test("the popup's return address, opened by itself, leads to Sign-in", async ({
  gym,
  provider,
}) => {
  const page = await openSignIn(gym, provider, "/app/google");
  await expectSignedOut(page);
});

test.describe("with the app stored on the device", () => {
  test.use({ serviceWorkers: "allow" });

  test("the popup's return page still signs in", async ({ gym, provider }) => {
    const page = await openSignIn(gym, provider);
    await offlineCopyReady(page);
    await chooseAnn(provider, page);
    await expect(button(page, "New battle")).toBeVisible();
  });

  test("a phone's return page offers Google's answer to the app, and keeps it out of the history", async ({
    gym,
    provider,
  }) => {
    const page = await openSignIn(gym, provider);
    await offlineCopyReady(page);
    await page.goto("/auth/google/return#state=one&id_token=a.b.c");
    await expect(
      page.getByRole("link", { name: "Open Workout Battle" }),
    ).toHaveAttribute(
      "href",
      "workoutbattle://google#state=one&id_token=a.b.c",
    );
    expect(new URL(page.url()).hash).toBe("");
  });
});
