import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  Page,
} from "@playwright/test";
import type { Session } from "@workout-battle/core/rules";
import { Account } from "./Account";
import { type Backend, type Settings, startBackend } from "./backend";
import { Link } from "./Link";
import { tapDeliberately } from "./pace";

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-GB",
  timezoneId: "UTC",
};

const LOST_CONNECTION =
  /Failed to load resource: net::|WebSocket connection to .* failed/;

/** Someone at their phone, with the same account open to the API. */
export interface Lifter {
  page: Page;
  api: Account;
}

/** One server, and the phones of the people who use it. */
export class Gym {
  readonly backend: Backend;
  private readonly browser: Browser;
  private readonly phones: BrowserContext[] = [];
  private readonly links: Link[] = [];
  private readonly origins: Set<string>;
  private readonly expectedErrors: RegExp[] = [];
  private readonly problems: string[] = [];

  private constructor(browser: Browser, backend: Backend) {
    this.browser = browser;
    this.backend = backend;
    this.origins = new Set([backend.url]);
  }

  static async open(browser: Browser, settings: Settings = {}): Promise<Gym> {
    return new Gym(browser, await startBackend(settings));
  }

  /** A blank page in a browser profile of its own. Paths are relative to the server, or to `baseURL`. */
  async newPhone(options: BrowserContextOptions = {}): Promise<Page> {
    const phone = await this.browser.newContext({
      ...PHONE,
      baseURL: this.backend.url,
      ...options,
    });
    this.phones.push(phone);
    phone.on("weberror", (event) => this.report(String(event.error().stack)));
    phone.on("console", (message) => {
      if (message.type() !== "error") return;
      this.report(`${message.text()} (${message.location().url})`);
    });
    phone.on("request", (request) => this.checkAddress(request.url()));
    phone.on("page", (page) =>
      page.on("websocket", (socket) => this.checkAddress(socket.url())),
    );
    const page = await phone.newPage();
    tapDeliberately(page);
    return page;
  }

  /** A new user on a new phone, signed in through the app and left on Home. */
  async arrive(name: string, options?: BrowserContextOptions): Promise<Lifter> {
    const page = await this.newPhone(options);
    await page.goto("/");
    const lifter = await this.signIn(page, name);
    await page.getByRole("button", { name: "New battle" }).waitFor();
    return lifter;
  }

  /** Fills in the Sign-in screen that `page` shows. */
  async signIn(page: Page, name: string): Promise<Lifter> {
    await page.getByRole("textbox").fill(name);
    const api = await this.sessionOf(page, () => page.keyboard.press("Enter"));
    return { page, api };
  }

  /** The account that `submit` signs in to. */
  async sessionOf(page: Page, submit: () => Promise<void>): Promise<Account> {
    const [answer] = await Promise.all([
      page.waitForResponse("**/auth/local"),
      submit(),
    ]);
    return new Account(this.backend.url, (await answer.json()) as Session);
  }

  /** A user without a phone. */
  register(name: string): Promise<Account> {
    return Account.register(this.backend.url, name);
  }

  registerRivals(count: number): Promise<Account[]> {
    return Promise.all(
      Array.from({ length: count }, (_, index) =>
        this.register(`Rival ${index + 1}`),
      ),
    );
  }

  /** A connection that a test can spoil: give its `url` to a phone as `baseURL`. */
  async openLink(): Promise<Link> {
    const link = await Link.open(this.backend.url);
    this.links.push(link);
    this.allowOrigin(link.url);
    this.expectLostConnections();
    return link;
  }

  /** Lets phones reach another server that the test runs. */
  allowOrigin(url: string): void {
    this.origins.add(new URL(url).origin);
  }

  /** Excuses console errors that the test causes on purpose, such as `/status of 404/`. */
  expectError(pattern: RegExp): void {
    this.expectedErrors.push(pattern);
  }

  expectLostConnections(): void {
    this.expectError(LOST_CONNECTION);
  }

  /** Stops everything, and throws if a phone logged an error or called a stranger. */
  async close(): Promise<void> {
    const problems = this.problems.filter(
      (problem) => !this.expectedErrors.some((known) => known.test(problem)),
    );
    await Promise.all(this.phones.map((phone) => phone.close()));
    await Promise.all(this.links.map((link) => link.close()));
    await this.backend.close();
    if (problems.length > 0) throw new Error(problems.join("\n"));
  }

  private checkAddress(url: string): void {
    const { protocol, origin } = new URL(url.replace(/^ws/, "http"));
    if (protocol.startsWith("http") && !this.origins.has(origin)) {
      this.report(`A request left our server: ${url}`);
    }
  }

  private report(problem: string): void {
    this.problems.push(problem);
  }
}
