import {
  configSchema,
  type GoogleSignInRequest,
  type ServerConfig,
  type Session as SignedIn,
  type User,
} from "@workout-battle/core/rules";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Api, createApi } from "@/api/client";
import { ApiError, ExplainedError } from "@/api/errors";
import { Account } from "./account";
import { type Clock, createClock } from "./clock";
import { Credentials } from "./credentials";
import { type Device } from "./device";
import { isUnsent } from "./queue/entries";
import { empty, keepIfEqual, type Slot, slot } from "./storage";
import { Tasks } from "./tasks";

const SESSION_ENDED = "You were signed out. Sign in again to carry on.";
const ACCOUNT_DELETED = "Your account was deleted.";
/** A dead link that comes back to life raises no event, so the server is asked this often. */
const PROBE_MS = 5000;

export interface SessionState {
  user: User | null;
  account: Account | null;
  config: ServerConfig | null;
  /** The local account that this device can open. */
  rememberedName: string | null;
  /** Rises when the server answers after a failure to reach it. */
  reconnects: number;
}

/** Set from the tap on Delete account until the outcome is known. */
function deletionMark({ storage }: Account): Slot<true> {
  return slot(storage, "deleting", z.literal(true));
}

/** The app without its screens: who is signed in, and their account. */
export class Session {
  readonly store: StoreApi<SessionState> = createStore<SessionState>(() => ({
    user: null,
    account: null,
    config: null,
    rememberedName: null,
    reconnects: 0,
  }));
  readonly clock: Clock;
  /** Calls as whoever is signed in at the time. */
  readonly api: Api;
  private readonly lifetime = new AbortController();
  private readonly tasks = new Tasks(this.lifetime.signal);
  private readonly credentials: Credentials;
  private readonly storedConfig: Slot<ServerConfig>;
  private readonly storedName: Slot<string | null>;
  private isReachable = true;
  private isDeleting = false;

  constructor(readonly device: Device) {
    this.clock = createClock(device);
    this.credentials = new Credentials(device);
    this.storedConfig = slot(device.storage, "config", configSchema);
    this.storedName = slot(
      device.storage,
      "rememberedName",
      z.string().nullable(),
    );
    this.api = this.apiWith(() => this.state.account?.token ?? null);
  }

  get state(): SessionState {
    return this.store.getState();
  }

  /** Throws while signed out. */
  get account(): Account {
    if (!this.state.account) throw new ExplainedError(SESSION_ENDED);
    return this.state.account;
  }

  apiWith(token: () => string | null, signal = this.lifetime.signal): Api {
    return createApi({
      serverUrl: this.device.serverUrl,
      token,
      signal,
      measureClock: this.clock.measure,
      onSessionEnded: (ended) => void this.onSessionEnded(ended),
      onOutcome: (isReachable) => this.noteOutcome(isReachable),
    });
  }

  /** Resolves once the device is read; the network follows in the background. */
  async start(): Promise<void> {
    const [signedIn, config, rememberedName] = await Promise.all([
      this.credentials.readSession(),
      this.storedConfig.read(),
      this.storedName.read(),
      this.clock.restore(),
    ]);
    this.store.setState({ config, rememberedName });
    if (signedIn) await this.open(signedIn);
    this.wake();
  }

  /** The network may be back, or the app in front again. */
  wake(): void {
    const { account } = this.state;
    void this.sendSignOuts();
    if (account)
      void Promise.all([account.wake(), this.checkDeletion(account)]);
  }

  /** Stops all activity, as closing the app does. */
  close(): void {
    this.lifetime.abort();
    this.state.account?.close();
  }

  async loadConfig(): Promise<void> {
    const config = await this.api.auth.config();
    // This renews the cookie that holds a local account when Safari erases the site's storage.
    if (config.signIn === "local")
      await this.rememberName(
        await this.api.auth.remembered(await this.credentials.readDeviceKey()),
      );
    this.store.setState({ config: keepIfEqual(this.state.config, config) });
    await this.storedConfig.write(config);
  }

  async signInLocally(displayName: string): Promise<void> {
    const { api, credentials } = this;
    let deviceKey = await credentials.readDeviceKey();
    // A new key would replace the cookie, which may be all that is left of an account.
    if (!deviceKey && (await api.auth.remembered()) === null)
      deviceKey = await credentials.makeDeviceKey();
    const deviceId = await credentials.deviceId();
    const signedIn = await api.auth.signInLocally({
      deviceKey,
      deviceId,
      displayName,
    });
    await this.begin(signedIn);
    await this.rememberName(signedIn.user.displayName);
  }

  async signInWithGoogle(request: GoogleSignInRequest): Promise<void> {
    const deviceId = await this.credentials.deviceId();
    await this.begin(
      await this.api.auth.signInWithGoogle({ ...request, deviceId }),
    );
  }

  /** Works without signal: the server is told when it can be. */
  async signOut(): Promise<void> {
    const { account } = this.state;
    if (!account) return;
    const { signOuts } = this.credentials;
    // Unless the device says that it is idle, a battle's result waits for it.
    const idle = !account.state.entries.some(isUnsent);
    await signOuts.write([
      ...((await signOuts.read()) ?? []),
      { token: account.token, idle },
    ]);
    await Promise.all([this.end(account), deletionMark(account).clear()]);
    void this.sendSignOuts();
  }

  /** If the answer is lost, the next request finds the session gone, and the mark says why. */
  async deleteAccount(): Promise<void> {
    const { account } = this;
    const mark = deletionMark(account);
    const isRetry = (await mark.read()) !== null;
    this.isDeleting = true;
    try {
      await mark.write(true);
      await this.api.me.delete();
    } catch (error) {
      if (!(error instanceof ApiError && error.endsSession)) throw error;
      if (!isRetry) {
        await Promise.all([mark.clear(), this.end(account)]);
        throw new ExplainedError(SESSION_ENDED);
      }
    } finally {
      this.isDeleting = false;
    }
    await this.erase(account);
  }

  /** A unit that the server has yet to hear of outranks the one in its answer. */
  setUser(changed: User): void {
    const { account, user, rememberedName } = this.state;
    if (account?.userId !== changed.id) return;
    const unit = account.state.preferences.unsentUnit ?? changed.unit;
    const next = keepIfEqual(user ?? undefined, { ...changed, unit });
    if (next === user) return;
    this.store.setState({ user: next });
    void this.credentials.changeSession(account.token, next);
    if (rememberedName !== null) void this.rememberName(next.displayName);
  }

  private async begin(signedIn: SignedIn): Promise<void> {
    await this.credentials.beginSession(signedIn);
    await this.open(signedIn);
    this.wake();
  }

  private async open({ token, user }: SignedIn): Promise<void> {
    const account = new Account(this, user.id, token);
    await account.restore();
    this.state.account?.close();
    const unit = account.state.preferences.unsentUnit ?? user.unit;
    this.store.setState({ account, user: { ...user, unit } });
    account.start();
  }

  /** An account that still answers was not deleted after all. */
  private async checkDeletion(account: Account): Promise<void> {
    const mark = deletionMark(account);
    if (!this.isDeleting && (await mark.read()))
      await account.api.me.get().then(mark.clear, () => undefined);
  }

  private noteOutcome(isReachable: boolean): void {
    if (isReachable && !this.isReachable)
      this.store.setState({ reconnects: this.state.reconnects + 1 });
    this.isReachable = isReachable;
    if (!isReachable)
      this.tasks.within("probe", PROBE_MS, () =>
        this.api.auth.health().then(
          () => this.wake(),
          () => undefined,
        ),
      );
  }

  private sendSignOuts(): Promise<void> {
    const { signOuts } = this.credentials;
    return this.tasks.run("signOuts", async () => {
      for (const { token, idle } of (await signOuts.read()) ?? []) {
        try {
          await this.apiWith(() => token).auth.signOut({
            idle: idle && !this.state.account,
            deviceId: await this.credentials.deviceId(),
          });
        } catch (error) {
          if (!(error instanceof ApiError && error.endsSession)) return;
        }
        const left = (await signOuts.read())?.filter(
          (other) => other.token !== token,
        );
        await (left?.length ? signOuts.write(left) : signOuts.clear());
      }
    });
  }

  private async onSessionEnded(token: string): Promise<void> {
    const { account } = this.state;
    if (account?.token !== token || this.isDeleting) return;
    const ended = this.end(account);
    if (await deletionMark(account).read()) await this.erase(account);
    else this.device.tellUser(SESSION_ENDED);
    await ended;
  }

  private end(account: Account): Promise<void> {
    account.close();
    this.store.setState({ account: null, user: null });
    return this.credentials.changeSession(account.token, null);
  }

  private async erase(account: Account): Promise<void> {
    await Promise.all([this.rememberName(null), this.end(account)]);
    await empty(account.storage);
    this.device.tellUser(ACCOUNT_DELETED);
  }

  private rememberName(rememberedName: string | null): Promise<void> {
    this.store.setState({ rememberedName });
    return this.storedName.write(rememberedName);
  }
}
