import { type Session, sessionSchema } from "@workout-battle/core/rules";
import { z } from "zod";
import { ExplainedError } from "@/api/errors";
import { type Device } from "./device";
import { decode, encode, type Slot, slot } from "./storage";

const NO_STORAGE =
  "Couldn't keep your sign-in on this device. Allow it to store data and try again.";

const signOutsSchema = z.array(
  z.object({ token: z.string(), idle: z.boolean() }),
);

/** What identifies the user and the device to the server. */
export class Credentials {
  /** Sessions that were signed out here, of which the server has yet to hear. */
  readonly signOuts: Slot<z.infer<typeof signOutsSchema>>;
  private readonly session: Slot<Session>;

  constructor(private readonly device: Device) {
    this.session = slot(device.secureStorage, "session", sessionSchema);
    this.signOuts = slot(device.secureStorage, "signOuts", signOutsSchema);
  }

  readSession(): Promise<Session | null> {
    return this.read("session", sessionSchema);
  }

  beginSession(session: Session): Promise<void> {
    return this.session.write(session);
  }

  /** Null ends it. Another tab may have signed in since, so only the session with this token is touched. */
  async changeSession(
    token: string,
    user: Session["user"] | null,
  ): Promise<void> {
    if ((await this.session.read())?.token !== token) return;
    await (user ? this.session.write({ token, user }) : this.session.clear());
  }

  /** The secret that is a local account. */
  async readDeviceKey(): Promise<string | undefined> {
    return (await this.read("deviceKey", z.string())) ?? undefined;
  }

  async makeDeviceKey(): Promise<string> {
    const key = this.device.newSecret();
    await this.device.secureStorage
      .setItem("deviceKey", encode(key))
      .catch(explain);
    return key;
  }

  /** Outlives a sign-out, so that the server can wait for this device's sets. */
  async deviceId(): Promise<string> {
    const stored = slot(this.device.storage, "deviceId", z.string());
    const id = (await stored.read()) ?? this.device.newId();
    await stored.write(id);
    return id;
  }

  /** A keychain that fails to answer is not an empty one, so trouble throws. */
  private async read<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | null> {
    return decode(
      schema,
      await this.device.secureStorage.getItem(key).catch(explain),
    );
  }
}

function explain(cause: unknown): never {
  throw new ExplainedError(NO_STORAGE, { cause });
}
