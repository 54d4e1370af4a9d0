// Rewrites docs/openapi.json: npm run openapi -w backend
import { writeFile } from "node:fs/promises";
import { format } from "prettier";
import { describeApi, OPENAPI_FILE } from "./describeApi";

const json = JSON.stringify(await describeApi());
await writeFile(OPENAPI_FILE, await format(json, { parser: "json" }));
