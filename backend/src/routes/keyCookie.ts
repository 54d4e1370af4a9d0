// Safari erases a site's storage after seven days without a visit, and with it a
// local account's only key. It keeps cookies that the server sets, so the key is
// kept in one too. Only the local sign-in routes are sent it.
import { DAY_MS, rememberSchema } from "@workout-battle/core";
import { parse, serialize } from "cookie";
import { type FastifyReply, type FastifyRequest } from "fastify";
import { type Settings } from "../settings";

const NAME = "device_key";
const PATH = "/auth/local";
/** The longest that browsers allow. Each use renews it. */
const LIFE_SECONDS = (400 * DAY_MS) / 1000;

/** True for this server's own pages, and for programs that are not browsers. */
export function isOwnOrigin(
  { headers, host }: FastifyRequest,
  { PUBLIC_URL }: Settings,
): boolean {
  const site = headers["sec-fetch-site"];
  if (site !== undefined && site !== "same-origin") return false;
  // Over plain http a browser sends only Origin.
  const { origin } = headers;
  if (site !== undefined || origin === undefined) return true;
  if (!URL.canParse(origin)) return false;
  return (
    new URL(origin).host === host ||
    (!!PUBLIC_URL && new URL(PUBLIC_URL).origin === origin)
  );
}

export function keyInCookie({ headers }: FastifyRequest): string | undefined {
  const value = parse(headers.cookie ?? "")[NAME];
  const deviceKey = Buffer.from(value ?? "", "base64url").toString();
  return rememberSchema.safeParse({ deviceKey }).data?.deviceKey;
}

function setCookie(reply: FastifyReply, value: string, maxAge: number): void {
  const { protocol, headers } = reply.request;
  const secure = protocol === "https" || headers.origin?.startsWith("https:");
  void reply.header(
    "set-cookie",
    serialize(NAME, value, {
      path: PATH,
      maxAge,
      httpOnly: true,
      sameSite: "strict",
      secure,
    }),
  );
}

export function keepKeyInCookie(reply: FastifyReply, deviceKey: string): void {
  setCookie(reply, Buffer.from(deviceKey).toString("base64url"), LIFE_SECONDS);
}

export function clearKeyCookie(reply: FastifyReply): void {
  setCookie(reply, "", 0);
}
