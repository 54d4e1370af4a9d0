import { join } from "node:path";
import {
  MessageChannel,
  receiveMessageOnPort,
  Worker,
} from "node:worker_threads";

const WAIT_MS = 120_000;

export interface Request {
  method: string;
  path: string;
  token?: string;
  body?: string;
}

export interface Answer {
  status: number;
  text: string;
}

const { port1: port, port2 } = new MessageChannel();
const answered = new Int32Array(new SharedArrayBuffer(4));
let thread: Worker | undefined;
let disguise: [real: string, shown: string] = ["", ""];

afterAll(async () => {
  await thread?.terminate();
  port.close();
});

/** Blocks until the server has answered, so that no fake time passes meanwhile. The server's clock is the test's. */
function ask(request?: Request): Answer {
  thread ??= new Worker(join(__dirname, "serverThread.mjs"), {
    workerData: { port: port2, answered },
    transferList: [port2],
  });
  Atomics.store(answered, 0, 0);
  const [real, shown] = disguise;
  const body = request?.body?.replaceAll(shown, real);
  port.postMessage({
    now: Date.now(),
    request: request && { ...request, body },
  });
  Atomics.wait(answered, 0, 0, WAIT_MS);
  const { failure, ...answer } = receiveMessageOnPort(port)?.message ?? {
    failure: "The server did not answer.",
  };
  if (failure) throw new Error(failure);
  return { ...answer, text: answer.text?.replaceAll(real, shown) };
}

/** Starts the server again with an empty database. */
export function resetBackend(): void {
  disguise = ["", ""];
  ask();
}

/** Makes the server seem to have an exercise that the app lacks. */
export function disguiseExercise(realId: string, shownId: string): void {
  disguise = [realId, shownId];
}

export function askBackend(request: Request): Answer {
  return ask(request);
}

/** The body of an answer that must be a success. */
export function call<Body>(
  token: string | undefined,
  method: string,
  path: string,
  body?: object,
): Body {
  const { status, text } = ask({
    method,
    path,
    token,
    body: body && JSON.stringify(body),
  });
  if (status >= 300) throw new Error(`${method} ${path}: ${status} ${text}`);
  return JSON.parse(text || "null");
}
