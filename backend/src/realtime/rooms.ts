import { type BattleRecord, findFormerMember } from "../model/battle";
import { type Board, boardOf, isoTime } from "../model/views";
import { eventsBetween, openingEvents } from "./events";
import { CLOSE_CODES, encodeEvent, type Watcher } from "./watcher";

const MAX_SOCKETS_PER_USER = 20;

// Changes go out at once, up to this many messages in each window of time. Beyond
// that, each room waits for the window's end and sends only its newest standings.
const WINDOW_MS = 100;
const MESSAGES_PER_WINDOW = 500;

interface Room {
  watchers: Set<Watcher>;
  sent: Board;
  newest: BattleRecord;
}

/** A closing socket is sent nothing more. The close reason is the error code. */
function closeIfDeparted(
  battle: BattleRecord,
  { socket, userId }: Watcher,
): void {
  const departure = findFormerMember(battle, userId)?.departure;
  if (departure) socket.close(CLOSE_CODES.policy, departure);
}

/** This process's sockets, by battle. */
export class Rooms {
  private readonly rooms = new Map<string, Room>();
  private readonly byUser = new Map<string, Set<Watcher>>();
  private readonly held = new Set<Room>();
  private messagesInWindow = 0;
  private window: NodeJS.Timeout | undefined;

  hasRoomFor(userId: string): boolean {
    return (this.byUser.get(userId)?.size ?? 0) < MAX_SOCKETS_PER_USER;
  }

  enter(battle: BattleRecord, watcher: Watcher): void {
    const room = this.rooms.get(battle.id) ?? {
      watchers: new Set<Watcher>(),
      sent: boardOf(battle),
      newest: battle,
    };
    if (battle.version > room.newest.version) room.newest = battle;
    this.flush(room);

    const own = this.byUser.get(watcher.userId) ?? new Set();
    this.rooms.set(battle.id, room);
    this.byUser.set(watcher.userId, own.add(watcher));
    room.watchers.add(watcher);
    watcher.socket.once("close", () => {
      own.delete(watcher);
      room.watchers.delete(watcher);
      if (own.size === 0) this.byUser.delete(watcher.userId);
      if (room.watchers.size === 0) this.rooms.delete(battle.id);
    });
    // They may have been removed while their socket was opening.
    closeIfDeparted(room.newest, watcher);
    for (const event of openingEvents(room.sent))
      watcher.send(encodeEvent(event));
  }

  publish(battle: BattleRecord): void {
    const room = this.rooms.get(battle.id);
    if (!room || battle.version <= room.newest.version) return;
    room.newest = battle;
    this.window ??= setTimeout(() => this.endWindow(), WINDOW_MS).unref();
    if (this.messagesInWindow >= MESSAGES_PER_WINDOW) this.held.add(room);
    else this.flush(room);
  }

  /** Whether someone here watches the battle and has not yet been given that version. */
  isBehind(battleId: string, version: number): boolean {
    return version > (this.rooms.get(battleId)?.newest.version ?? Infinity);
  }

  watchedBattleIds(): string[] {
    return [...this.rooms.keys()];
  }

  watchers(userIds: Iterable<string> = this.byUser.keys()): Watcher[] {
    return [...userIds].flatMap((userId) => [
      ...(this.byUser.get(userId) ?? []),
    ]);
  }

  beat(now: number): void {
    const heartbeat = encodeEvent({ type: "heartbeat", now: isoTime(now) });
    for (const watcher of this.watchers()) watcher.beat(heartbeat);
  }

  closeAll(): void {
    for (const { socket } of this.watchers())
      socket.close(CLOSE_CODES.goingAway, "The server is stopping.");
  }

  private endWindow(): void {
    // The held messages count towards the next window, so merging goes on while the load lasts.
    this.messagesInWindow = 0;
    this.window = this.held.size > 0 ? this.window?.refresh() : undefined;
    for (const room of this.held) this.flush(room);
  }

  private flush(room: Room): void {
    this.held.delete(room);
    const board = boardOf(room.newest);
    if (board.version === room.sent.version) return;
    const messages = eventsBetween(room.sent, board).map(encodeEvent);
    room.sent = board;
    for (const watcher of room.watchers) {
      closeIfDeparted(room.newest, watcher);
      for (const message of messages) watcher.send(message);
    }
    this.messagesInWindow += messages.length * room.watchers.size;
  }
}
