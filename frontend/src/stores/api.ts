import { type Api } from "@/api/client";
import { client } from "./client";

/** For what a screen fetches for itself and nothing caches. */
export const api: Api = client.api;
