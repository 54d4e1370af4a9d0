import { type AuthApi, authApi } from "./auth";
import { type BattlesApi, battlesApi } from "./battles";
import { createHttp, type HttpOptions } from "./http";
import { type MeApi, meApi } from "./me";
import { type ProgressApi, progressApi } from "./progress";

export interface Api {
  auth: AuthApi;
  me: MeApi;
  battles: BattlesApi;
  progress: ProgressApi;
}

export function createApi(options: HttpOptions): Api {
  const send = createHttp(options);
  return {
    auth: authApi(send),
    me: meApi(send),
    battles: battlesApi(send),
    progress: progressApi(send),
  };
}
