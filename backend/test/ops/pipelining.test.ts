import { connect } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { type Player } from "../support/client";
import { liveDuel, scores } from "../support/server";

/** Sends the reads down one connection at once, and gives how many were answered before it closed. */
function pipeline(
  { url, token }: Player,
  battleId: string,
  count: number,
): Promise<number> {
  const { hostname, port } = new URL(url);
  const socket = connect(Number(port), hostname);
  onTestFinished(() => void socket.destroy());
  const read = `GET /battles/${battleId} HTTP/1.1\r\nHost: ${hostname}\r\nAuthorization: Bearer ${token}\r\n`;
  socket.write(
    `${read}\r\n`.repeat(count - 1) + `${read}Connection: close\r\n\r\n`,
  );
  let received = "";
  socket.on("data", (chunk) => (received += chunk.toString()));
  // Being dropped may come as a reset.
  socket.on("error", () => undefined);
  return new Promise((resolve) =>
    socket.on("close", () =>
      resolve(received.split("HTTP/1.1 200").length - 1),
    ),
  );
}

test("a connection may have 16 requests waiting, and is dropped at more", async () => {
  const { ann, id } = await liveDuel();
  expect(await pipeline(ann, id, 16)).toBe(16);
  expect(
    await Promise.all([200, 200, 200].map((count) => pipeline(ann, id, count))),
  ).toEqual([0, 0, 0]);
  expect(scores(await ann.log(id, 100, 5))).toContain("Ann 500");
});
