import { randomUUID } from "node:crypto";
import pg from "pg";
import { z } from "zod";
import { connectionOptions } from "../db/postgres";

const CHANNEL = "workout_battle";
const RECONNECT_MS = 1000;
/** Keeps a message under PostgreSQL's 8,000 bytes. */
const NOTICES_PER_MESSAGE = 80;
/** The pause after each message, so that notices made meanwhile share the next one. */
const GATHER_MS = 10;

const noticeSchema = z.union([
  z
    .object({ id: z.string(), version: z.number() })
    .describe("A battle has changed"),
  z.object({ userId: z.string() }).describe("A session of this user has ended"),
]);
export type Notice = z.infer<typeof noticeSchema>;

/** The other server processes on the same database. */
export interface Peers {
  tell(notice: Notice): void;
  close(): Promise<void>;
}

export const NO_PEERS: Peers = {
  tell: () => undefined,
  close: () => Promise.resolve(),
};

function readNotices(json: string): Notice[] {
  try {
    return z.array(noticeSchema).parse(JSON.parse(json));
  } catch {
    // Some other program's message. If a battle did change, the periodic check finds it.
    return [];
  }
}

/**
 * Notices go out after the commit, since NOTIFY inside it takes a global lock.
 * One may be lost, say in a crash right after the commit. That only delays the
 * event: each process also checks its sockets against the database every few seconds.
 */
export class PostgresPeers implements Peers {
  private readonly signature = randomUUID();
  private readonly outbox: Notice[] = [];
  private client: pg.Client | undefined;
  private retry: NodeJS.Timeout | undefined;
  private sending = false;

  constructor(
    private readonly url: string,
    private readonly hear: (notices: Notice[]) => void,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client(connectionOptions(this.url));
    this.client = client;
    client.on("error", () => this.replace(client));
    client.on("notification", ({ payload = "" }) => {
      if (payload.startsWith(this.signature)) return;
      this.hear(readNotices(payload.slice(this.signature.length)));
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch {
      this.replace(client);
    }
  }

  tell(notice: Notice): void {
    if (!this.client) return;
    this.outbox.push(notice);
    if (this.sending) return;
    this.sending = true;
    setImmediate(() => void this.send());
  }

  async close(): Promise<void> {
    clearTimeout(this.retry);
    const { client } = this;
    this.client = undefined;
    await client?.end();
  }

  private async send(): Promise<void> {
    const { client } = this;
    const notices = this.outbox.splice(0);
    try {
      while (client && notices.length > 0) {
        const json = JSON.stringify(notices.splice(0, NOTICES_PER_MESSAGE));
        await client.query("select pg_notify($1, $2)", [
          CHANNEL,
          this.signature + json,
        ]);
      }
    } catch {
      if (client) this.replace(client);
    }
    setTimeout(() => {
      this.sending = this.outbox.length > 0;
      if (this.sending) void this.send();
    }, GATHER_MS).unref();
  }

  private replace(broken: pg.Client): void {
    if (this.client !== broken) return;
    this.client = undefined;
    void broken.end();
    this.retry = setTimeout(() => void this.connect(), RECONNECT_MS);
  }
}
