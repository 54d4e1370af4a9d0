import { type FastifyReply } from "fastify";
import { Readable } from "node:stream";
import { encode } from "../model/json";

/**
 * Answers with `rest` and a field `sets`, whose JSON is already written. A long
 * list is most of a megabyte, so all its readers are sent the same bytes, uncopied.
 */
export async function sendWithSets(
  reply: FastifyReply,
  rest: object,
  setsJson: Buffer,
): Promise<void> {
  const withoutList = encode({ ...rest, sets: [] });
  const parts = [
    Buffer.from(withoutList.slice(0, -"[]}".length)),
    setsJson,
    Buffer.from("}"),
  ];
  await reply
    .type("application/json; charset=utf-8")
    .header(
      "content-length",
      parts.reduce((sum, { length }) => sum + length, 0),
    )
    .send(Readable.from(parts));
}
