import { type Session, sessionSchema } from "@workout-battle/core/rules";
import { z } from "zod";
import { ExplainedError } from "@/api/errors";
import { type Device } from "./device";
import { decode, encode, type Slot, slot } from "./stored";

const DEVICE_KEY = "deviceKey";

/** The secrets on the device. A tab changes the stored session only while it is its own. */
export class Credentials {
  private readonly session: Slot<Session>;

  constructor(
    private readonly device: Pick<Device, "secureStorage" | "newSecret">,
  ) {
    this.session = slot(device.secureStorage, "session", sessionSchema);
  }

  readSession(): Promise<Session | null> {
    return this.session.read();
  }

  beginSession(session: Session): Promise<void> {
    return this.session.write(session);
  }

  async updateSession(session: Session): Promise<void> {
    if (await this.isStored(session.token)) await this.session.write(session);
  }

  async endSession(token: string): Promise<void> {
    if (await this.isStored(token)) await this.session.clear();
  }

  /** The secret that is a local account. A failed read must not replace it, so trouble throws. */
  async deviceKey(): Promise<string> {
    const { secureStorage, newSecret } = this.device;
    try {
      const stored = decode(
        z.string(),
        await secureStorage.getItem(DEVICE_KEY),
      );
      if (stored) return stored;
      const key = newSecret();
      await secureStorage.setItem(DEVICE_KEY, encode(key));
      return key;
    } catch (cause) {
      throw new ExplainedError(
        "Couldn't keep your sign-in on this device. Allow it to store data and try again.",
        { cause },
      );
    }
  }

  private async isStored(token: string): Promise<boolean> {
    return (await this.session.read())?.token === token;
  }
}
