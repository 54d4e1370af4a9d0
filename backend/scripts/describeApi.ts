import swagger from "@fastify/swagger";
import {
  battleSchema,
  errorSchema,
  participantSchema,
  setEntrySchema,
  standingsSchema,
  userSchema,
} from "@workout-battle/core";
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from "fastify-type-provider-zod";
import { z } from "zod";
import { version } from "../../package.json";
import { addApi, createApp } from "../src/routes/app";
import { closeContext, openContext } from "../src/services/open";
import { readSettings } from "../src/settings";

export const OPENAPI_FILE = new URL("../../docs/openapi.json", import.meta.url);

/** Shapes that many routes share, written once under these names. */
const NAMED_SHAPES = {
  User: userSchema,
  Battle: battleSchema,
  Participant: participantSchema,
  SetEntry: setEntrySchema,
  Standings: standingsSchema,
  Refusal: errorSchema,
};

/** The OpenAPI document, made from the routes and schemas that the server itself runs. */
export async function describeApi(): Promise<unknown> {
  const schemaRegistry = z.registry<{ id?: string }>();
  for (const [id, schema] of Object.entries(NAMED_SHAPES))
    schemaRegistry.add(schema, { id });

  const settings = readSettings({ DATABASE_URL: ":memory:" });
  const context = await openContext(settings, Date.now);
  const app = createApp(settings);
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: {
        title: "Workout Battle",
        version,
        description: "The socket, the limits and the errors are in api.md.",
      },
      components: {
        securitySchemes: { session: { type: "http", scheme: "bearer" } },
      },
      security: [{ session: [] }],
    },
    transform: createJsonSchemaTransform({ schemaRegistry }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  await addApi(app, context);
  await app.ready();
  // The generator adds an "Input" twin of each named shape, which no request uses.
  const document: unknown = JSON.parse(
    JSON.stringify(app.swagger()),
    (key, value: unknown) => (key.endsWith("Input") ? undefined : value),
  );
  await app.close();
  await closeContext(context);
  return document;
}
