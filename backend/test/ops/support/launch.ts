import { type ChildProcess, spawn } from "node:child_process";
import { ROOT } from "../../../../scripts/lib/paths";

export interface Launched {
  child: ChildProcess;
  /** The address that it prints. Rejects with its output if it ends first. */
  listening: Promise<string>;
  /** The exit code; null after a fatal signal. */
  exited: Promise<number | null>;
  /** Everything written so far, to either stream. */
  output(): string;
  kill(): Promise<void>;
}

/** Runs a server under Node on a free port, with the given settings and none of the caller's. */
export function launch(
  nodeArguments: string[],
  env: Record<string, string>,
): Launched {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT,
    env: { PATH: process.env.PATH, PORT: "0", ...env },
    stdio: ["ignore", "pipe", "pipe", "ipc"],
  });
  const exited = new Promise<number | null>((resolve) =>
    child.on("close", resolve),
  );
  let output = "";
  const listening = new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on("data", (chunk: Buffer) => {
        output += chunk.toString();
        const url = /http:\/\/127\.0\.0\.1:\d+(?=\s)/.exec(output)?.[0];
        if (url) resolve(url);
      });
    }
    void exited.then(() => reject(new Error(output)));
  });
  return {
    child,
    listening,
    exited,
    output: () => output,
    async kill() {
      child.kill("SIGKILL");
      await exited;
    },
  };
}
