// Playwright drives only its own builds of WebKit and Firefox, so Debian's have drivers of their own.
import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { expect } from "@playwright/test";
import puppeteer from "puppeteer-core";
import { Builder, By, until } from "selenium-webdriver";
import { inTemporaryFolder } from "../../scripts/lib/files";
import { freePort } from "../../scripts/lib/freePort";
import { findProgram } from "./programs";

/** One tab. Elements are named by XPath, and waited for. */
export interface Tab {
  open(url: string): Promise<void>;
  click(xpath: string): Promise<void>;
  type(xpath: string, text: string): Promise<void>;
  evaluate(expression: string): Promise<unknown>;
}

type Play = (tab: Tab) => Promise<void>;

const WAIT_MS = 30_000;
const PHONE = { width: 500, height: 900 };

/** Gives `use` the port of a proxy that hangs up, so that a browser reaches nothing but loopback. */
async function withDeadEnd(
  use: (port: number) => Promise<void>,
): Promise<void> {
  const proxy = createServer((socket) => socket.destroy());
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  try {
    await use((proxy.address() as AddressInfo).port);
  } finally {
    proxy.close();
  }
}

export function inFirefox(play: Play): Promise<void> {
  const executablePath = findProgram(
    ["firefox-esr", "firefox"],
    "On Debian: apt-get install firefox-esr",
  );
  return withDeadEnd(async (port) => {
    const browser = await puppeteer.launch({
      browser: "firefox",
      executablePath,
      defaultViewport: PHONE,
      timeout: 2 * WAIT_MS,
      extraPrefsFirefox: {
        "network.proxy.type": 1,
        "network.proxy.socks": "127.0.0.1",
        "network.proxy.socks_port": port,
        "network.proxy.allow_bypass": false,
        "network.proxy.failover_direct": false,
        "network.dns.disabled": true,
      },
    });
    try {
      const page = await browser.newPage();
      const find = (xpath: string) => page.locator(`xpath/${xpath}`);
      await play({
        open: async (url) => void (await page.goto(url)),
        click: (xpath) => find(xpath).click(),
        async type(xpath, text) {
          await (await find(xpath).waitHandle()).type(text);
        },
        evaluate: (expression) => page.evaluate(expression),
      });
    } finally {
      await browser.close();
    }
  });
}

async function stop(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, "exit");
}

/** WebKitGTK has no headless mode. */
async function withDisplay(
  use: (display: string) => Promise<void>,
): Promise<void> {
  const xvfb = spawn(
    findProgram(["Xvfb"], "On Debian: apt-get install xvfb"),
    ["-displayfd", "1", "-nolisten", "tcp"],
    { stdio: ["ignore", "pipe", "ignore"] },
  );
  try {
    const [number] = await once(xvfb.stdout, "data");
    await use(`:${String(number).trim()}`);
  } finally {
    await stop(xvfb);
  }
}

async function playThroughDriver(
  driverUrl: string,
  deadEnd: number,
  play: Play,
): Promise<void> {
  await expect
    .poll(() =>
      fetch(`${driverUrl}/status`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(true);
  const proxy = `127.0.0.1:${deadEnd}`;
  const driver = await new Builder()
    .usingServer(driverUrl)
    .withCapabilities({
      browserName: "MiniBrowser",
      proxy: {
        proxyType: "manual",
        httpProxy: proxy,
        sslProxy: proxy,
        noProxy: ["127.0.0.1"],
      },
    })
    .build();
  try {
    const find = (xpath: string) =>
      driver.wait(until.elementLocated(By.xpath(xpath)), WAIT_MS);
    await play({
      open: (url) => driver.get(url),
      click: (xpath) => find(xpath).click(),
      type: (xpath, text) => find(xpath).sendKeys(text),
      evaluate: (expression) => driver.executeScript(`return ${expression}`),
    });
  } finally {
    await driver.quit();
  }
}

export function inWebKit(play: Play): Promise<void> {
  const program = findProgram(
    ["WebKitWebDriver"],
    "On Debian: apt-get install webkit2gtk-driver",
  );
  return inTemporaryFolder((home) =>
    withDisplay((display) =>
      withDeadEnd(async (deadEnd) => {
        const port = await freePort();
        const driver = spawn(program, [`--port=${port}`], {
          env: {
            PATH: process.env.PATH,
            LANG: "C.UTF-8",
            HOME: home,
            DISPLAY: display,
          },
          stdio: "ignore",
        });
        try {
          await playThroughDriver(`http://127.0.0.1:${port}`, deadEnd, play);
        } finally {
          await stop(driver);
        }
      }),
    ),
  );
}
