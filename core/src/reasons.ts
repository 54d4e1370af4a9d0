import { LIMITS } from "./limits";

/**
 * Every error's code, and the sentence that goes with it unless the server has a
 * more exact one. Programs decide by the code, so a released code never changes.
 */
export const REASONS = {
  invalid_request: "The request could not be read.",
  request_timed_out: "The request took too long to arrive.",
  request_too_large: "The request is too large. The limit is 16 kB.",
  headers_too_large: "The request's headers are too large.",
  json_required: "Send the body as application/json.",
  socket_required: "Open this address as a WebSocket.",
  not_found: "Not found",

  signed_out: "Sign in to continue.",
  wrong_sign_in: "This server uses another kind of sign-in.",
  foreign_origin: "Only this server's own pages can do that.",
  google_refused: "Google's sign-in could not be verified. Try again.",
  google_unreachable: "Can't reach Google. Try again in a moment.",
  billing_off: "Purchases are turned off on this server.",

  code_not_found: "Code not found",
  battle_full: "Battle full",
  battle_finished: "Battle finished",
  battle_cancelled: "Battle cancelled",
  battle_limit_reached: "Battle limit reached",
  battle_not_found: "Battle not found",
  participant_not_found: "Participant not found",
  left_battle: "You left this battle.",
  removed_from_battle: "The host removed you from this battle.",
  host_only: "Only the host can do that.",
  host_cannot_leave: "The host can't leave. Cancel the battle instead.",
  participant_has_sets: "Someone who has logged sets can't be removed.",
  not_started: "The battle hasn't started yet.",
  already_started: "The battle has already started.",
  not_ended: "The battle hasn't ended yet.",
  id_taken: "That id is already in use.",

  set_not_found: "Set not found",
  set_gone: "That set was already changed or deleted.",
  exercise_not_in_battle: "That exercise isn't part of this battle.",
  weight_not_taken: "That exercise is logged without a weight.",
  set_limit_reached: `You have reached the limit of ${LIMITS.maxSets.toLocaleString("en")} sets in one battle.`,
  logged_too_early: "This set was logged before your battle began.",
  logged_after_end: "This set was logged after the battle ended.",
  deleted_after_end: "This set was deleted after the battle ended.",
  race_needs_finisher: "The race ended on this set, so it has to stay.",
  sync_window_closed:
    "It reached the server over 24 hours after the battle ended.",
  already_reported:
    "Your sets for this battle were already reported as complete.",

  too_many_requests: "Too many requests. Try again in a minute.",
  too_many_wrong_codes: "Too many wrong codes. Try again in 10 minutes.",
  too_many_sockets: "Too many open connections. Close another tab or device.",
  battle_busy: "This battle is busy. Try again in a moment.",
  database_unavailable:
    "The server can't reach its database. Try again in a moment.",
  disk_full: "The server can't save to its disk. Try again later.",
  server_error: "Something went wrong on the server.",
} as const;

export type ErrorCode = keyof typeof REASONS;
