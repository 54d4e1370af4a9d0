import { type BattleEvent } from "@workout-battle/core/rules";

type Listener = (event: { data?: string }) => void;

/** Takes the place of the phone's WebSocket, and emits the events that a test gives it. */
export class FakeSocket {
  static open: FakeSocket[] = [];
  private readonly listeners: { type: string; listener: Listener }[] = [];

  constructor(
    readonly url: string,
    _protocols: undefined,
    readonly options: { headers: Record<string, string> },
  ) {
    FakeSocket.open.push(this);
  }

  static emit(event: BattleEvent): void {
    for (const socket of FakeSocket.open)
      socket.dispatch("message", JSON.stringify(event));
  }

  static drop(): void {
    for (const socket of FakeSocket.open) socket.dispatch("close");
  }

  addEventListener(type: string, listener: Listener): void {
    this.listeners.push({ type, listener });
  }

  close(): void {
    FakeSocket.open = FakeSocket.open.filter((socket) => socket !== this);
  }

  private dispatch(type: string, data?: string): void {
    for (const entry of this.listeners)
      if (entry.type === type) entry.listener({ data });
  }
}
