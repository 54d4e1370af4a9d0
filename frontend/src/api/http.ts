import { errorSchema, healthSchema } from "@workout-battle/core/rules";
import axios, { type AxiosRequestConfig } from "axios";
import { z } from "zod";
import { ApiError } from "./errors";

export const TIMEOUT_MS = 8000;
export const noContent = z.literal("");

export interface HttpOptions {
  serverUrl: string;
  token(): string | null;
  onSessionEnded(token: string): void;
  /** Called as a request leaves; what it returns is told the server's time in the answer. */
  measureClock(): (serverTime: number) => void;
  /** Told after each request whether a working server answered it. */
  onOutcome(isReachable: boolean): void;
  signal: AbortSignal;
}

export type Send = <Answer>(
  schema: z.ZodType<Answer>,
  request: AxiosRequestConfig,
) => Promise<Answer>;

/**
 * An answer counts only if it has the contract's shape, so a Wi-Fi login page
 * is neither a success nor a refusal, whatever its status.
 */
export function createHttp(options: HttpOptions): Send {
  const client = axios.create({
    baseURL: options.serverUrl,
    timeout: TIMEOUT_MS,
    signal: options.signal,
    validateStatus: () => true,
  });

  const send: Send = async (schema, request) => {
    const token = options.token();
    const onServerTime = options.measureClock();
    const { status, data } = await client.request<unknown>({
      ...request,
      headers: {
        Authorization: token && `Bearer ${token}`,
        // Without this, axios labels an empty POST as a form.
        "Content-Type": request.data === undefined ? false : "application/json",
      },
    });

    if (status >= 400) {
      const { code, reason } = errorSchema.parse(data);
      const error = new ApiError(status, code, reason);
      if (error.endsSession && token) options.onSessionEnded(token);
      throw error;
    }
    const answer = schema.parse(data);
    const serverTime = Date.parse(
      healthSchema.safeParse(answer).data?.now ?? "",
    );
    if (!Number.isNaN(serverTime)) onServerTime(serverTime);
    return answer;
  };

  return (schema, request) => {
    const answer = send(schema, request);
    answer.then(
      () => options.onOutcome(true),
      (error: unknown) => {
        if (!options.signal.aborted)
          options.onOutcome(error instanceof ApiError && error.status < 500);
      },
    );
    return answer;
  };
}
