import fc from "fast-check";
import { addressOf, type RequestParts, type Route } from "./routes";

export interface RawRequest {
  method: string;
  path: string;
  contentType?: string;
  body?: string | Uint8Array<ArrayBuffer>;
}

const SOME_ID = "00000000-0000-4000-8000-000000000000";

const AWKWARD_TEXT = [
  "",
  " ",
  "\0",
  "Ann\0Bo",
  "\ud800",
  "Ann \udfff",
  "\u202eAnn",
  "💪".repeat(41),
  "x".repeat(5000),
  'O\'Neil "x" \\ %s $1 ?',
  "__proto__",
  "constructor",
  "NaN",
  "-1",
  "1e999",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59.999-23:59",
  "2027-02-30T18:00:00Z",
  "2027-03-01T18:00:60Z",
  "2027-03-01T18:00:00.1234567891Z",
  `${"9".repeat(16)}_${SOME_ID}`,
  `${"9".repeat(30)}_${SOME_ID}`,
  "1_\0",
  SOME_ID,
];

/** JSON as text, since much of it is beyond what JSON.stringify writes. */
const AWKWARD_JSON = [
  "null",
  "true",
  "[]",
  "{}",
  "-0",
  "0.5",
  "5e-324",
  "1e999",
  "-1e999",
  "2147483648",
  "9007199254740993",
  "9".repeat(400),
  '{"__proto__":{"sets":1}}',
  '{"constructor":{"sets":1,"minReps":1}}',
  '{"toString":1,"length":1}',
  "[".repeat(3000) + "]".repeat(3000),
];

const BROKEN_ESCAPES = ["%", "%00", "%ff", "%ED%A0%80", "%c0%80"];
const CONTENT_TYPES = [
  "text/plain",
  "application/json; charset=utf-16",
  "multipart/form-data",
  "json",
  "",
];

function percentEncoded(text: string): string {
  return new URLSearchParams({ text }).toString().slice("text=".length);
}

function withField(body: object, field: string, json: string): string {
  const others = JSON.stringify({ ...body, [field]: undefined }).slice(1, -1);
  return `{${others}${others && ","}"${field}":${json}}`;
}

/**
 * Requests that are sound but for one part, so that they get past the other
 * checks. `borrowedIds` are real ids of other things and other people.
 */
export function malformedRequests(
  route: Route,
  sound: () => RequestParts,
  borrowedIds: string[],
): fc.Arbitrary<RawRequest> {
  const text = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...AWKWARD_TEXT) },
    { weight: 1, arbitrary: fc.constantFrom(...borrowedIds) },
    { weight: 1, arbitrary: fc.string({ unit: "binary" }) },
  );
  const json = fc.oneof(
    { weight: 3, arbitrary: text.map((value) => JSON.stringify(value)) },
    { weight: 2, arbitrary: fc.constantFrom(...AWKWARD_JSON) },
    fc.array(text, { maxLength: 3 }).map((values) => JSON.stringify(values)),
    fc.json({ maxDepth: 2 }),
  );
  const urlText = fc.oneof(
    { weight: 4, arbitrary: text.map(percentEncoded) },
    fc.constantFrom(...BROKEN_ESCAPES),
  );

  function request(
    parts: RequestParts,
    changes?: Partial<RawRequest>,
  ): RawRequest {
    return {
      ...addressOf(route, parts),
      contentType: "application/json",
      body: parts.body && JSON.stringify(parts.body),
      ...changes,
    };
  }

  const { id, userId, query = { unknown: "" }, body } = sound();
  const ways: (fc.Arbitrary<RawRequest> | fc.WeightedArbitrary<RawRequest>)[] =
    [
      fc
        .tuple(
          fc.constantFrom(...Object.keys(query)),
          fc.array(urlText, { minLength: 1, maxLength: 2 }),
        )
        .map(([name, values]) => {
          const raw = request({ ...sound(), query: {} });
          return {
            ...raw,
            path:
              raw.path + values.map((value) => `${name}=${value}`).join("&"),
          };
        }),
    ];
  if (id) ways.push(urlText.map((value) => request({ ...sound(), id: value })));
  if (userId)
    ways.push(urlText.map((value) => request({ ...sound(), userId: value })));
  if (!route.startsWith("GET")) {
    const wholeBody = fc.oneof(
      json,
      text,
      fc.uint8Array(),
      fc.constant(`"${"x".repeat(17_000)}"`),
    );
    ways.push(
      wholeBody.map((value) => request(sound(), { body: value })),
      fc
        .constantFrom(...CONTENT_TYPES)
        .map((contentType) => request(sound(), { contentType })),
    );
  }
  if (body) {
    ways.push({
      weight: 3 * Object.keys(body).length,
      arbitrary: fc
        .tuple(fc.constantFrom(...Object.keys(body)), json)
        .map(([field, value]) => {
          const parts = sound();
          return request(parts, {
            body: withField(parts.body ?? {}, field, value),
          });
        }),
    });
  }
  return fc.oneof(...ways);
}
