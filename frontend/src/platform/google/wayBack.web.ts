import { GOOGLE_RETURN_PATHS } from "@workout-battle/core/rules";
import { type WayBack } from "./wayBack";

export function wayBack(): WayBack {
  const page = window.location.origin + GOOGLE_RETURN_PATHS.web;
  return { redirectUri: page, returnUrl: page };
}
