import {
  configSchema,
  type GoogleSignInRequest,
  type ServerConfig,
  type Session,
  type User,
} from "@workout-battle/core/rules";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Api, createApi } from "@/api/client";
import { ExplainedError } from "@/api/errors";
import { Account } from "./account";
import { type Clock, createClock } from "./clock";
import { Credentials } from "./credentials";
import { type Device } from "./device";
import { keepIfEqual } from "./identity";
import { type Slot, slot } from "./stored";

const SESSION_ENDED = "You were signed out. Sign in again to carry on.";

export interface SessionState {
  user: User | null;
  account: Account | null;
  config: ServerConfig | null;
  /** The local account that this device's key opens. */
  rememberedName: string | null;
}

/** The app without its screens: who is signed in, and their account. */
export class Client {
  readonly store: StoreApi<SessionState> = createStore<SessionState>(() => ({
    user: null,
    account: null,
    config: null,
    rememberedName: null,
  }));
  readonly clock: Clock;
  /** Calls as whoever is signed in at the time. */
  readonly api: Api;
  private readonly credentials: Credentials;
  private readonly storedConfig: Slot<ServerConfig>;
  private readonly storedName: Slot<string | null>;

  constructor(private readonly device: Device) {
    this.clock = createClock(device);
    this.credentials = new Credentials(device);
    this.storedConfig = slot(device.storage, "config", configSchema);
    this.storedName = slot(
      device.storage,
      "rememberedName",
      z.string().nullable(),
    );
    this.api = this.apiWith(
      () => this.store.getState().account?.session.token ?? null,
    );
  }

  /** Throws while signed out. */
  get account(): Account {
    const { account } = this.store.getState();
    if (!account) throw new ExplainedError(SESSION_ENDED);
    return account;
  }

  /** Resolves once the device is read; the network follows in the background. */
  async start(): Promise<void> {
    const [session, config, rememberedName] = await Promise.all([
      this.credentials.readSession(),
      this.storedConfig.read(),
      this.storedName.read(),
      this.clock.restore(),
    ]);
    this.store.setState({ config, rememberedName });
    if (session) await this.open(session);
  }

  wake(): void {
    this.store.getState().account?.wake();
  }

  async loadConfig(): Promise<void> {
    const config = await this.api.auth.config();
    this.store.setState((state) => ({
      config: keepIfEqual(state.config, config),
    }));
    await this.storedConfig.write(config);
  }

  async signInLocally(displayName: string): Promise<void> {
    const deviceKey = await this.credentials.deviceKey();
    const session = await this.api.auth.signInLocally({
      deviceKey,
      displayName,
    });
    await this.credentials.beginSession(session);
    await this.open(session);
    await this.rememberName(session.user.displayName);
  }

  async signInWithGoogle(request: GoogleSignInRequest): Promise<void> {
    const session = await this.api.auth.signInWithGoogle(request);
    await this.credentials.beginSession(session);
    await this.open(session);
  }

  /** Works without signal; the server's session then lapses by itself. */
  async signOut(): Promise<void> {
    const token = this.store.getState().account?.session.token;
    if (!token) return;
    await this.end(token);
    void this.apiWith(() => token)
      .auth.signOut()
      .catch(() => undefined);
  }

  async deleteAccount(): Promise<void> {
    const { account } = this;
    // Not the account's own client: the server ends its sessions, which may close it mid-request.
    await this.api.me.delete();
    await Promise.all([
      this.rememberName(null),
      this.end(account.session.token),
    ]);
    await account.erase();
  }

  setUser(changed: User): void {
    const { account, user, rememberedName } = this.store.getState();
    if (
      !account ||
      user?.id !== changed.id ||
      keepIfEqual(user, changed) === user
    )
      return;
    this.store.setState({ user: changed });
    void this.credentials.updateSession({
      token: account.session.token,
      user: changed,
    });
    if (rememberedName !== null) void this.rememberName(changed.displayName);
  }

  /** Stops all activity, as closing the app does. */
  close(): void {
    this.store.getState().account?.close();
  }

  private apiWith(token: () => string | null): Api {
    return createApi({
      serverUrl: this.device.serverUrl,
      token,
      measureClock: this.clock.measure,
      onSessionEnded: (ended) => this.onSessionEnded(ended),
    });
  }

  /** Measures the clock and renews the stored settings; without signal the stored ones serve. */
  private checkServer(): void {
    void Promise.allSettled([this.api.auth.health(), this.loadConfig()]);
  }

  private async open(session: Session): Promise<void> {
    const account = new Account({
      session,
      device: this.device,
      clock: this.clock,
      user: () => this.store.getState().user,
      setUser: (user) => this.setUser(user),
      onSessionEnded: (token) => this.onSessionEnded(token),
      onServerReached: () => this.checkServer(),
    });
    await account.restore();
    this.close();
    const unit = account.profile.unsentUnit ?? session.user.unit;
    this.store.setState({ account, user: { ...session.user, unit } });
    account.start();
  }

  private onSessionEnded(token: string): void {
    if (this.store.getState().account?.session.token !== token) return;
    this.device.tellUser(SESSION_ENDED);
    void this.end(token);
  }

  private end(token: string): Promise<void> {
    this.close();
    this.store.setState({ account: null, user: null });
    return this.credentials.endSession(token);
  }

  private rememberName(rememberedName: string | null): Promise<void> {
    this.store.setState({ rememberedName });
    return this.storedName.write(rememberedName);
  }
}
