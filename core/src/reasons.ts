/** Refusals that the app tells apart, as the server words them. */
export const REASONS = {
  codeNotFound: "Code not found",
  battleFull: "Battle full",
  battleFinished: "Battle finished",
  battleCancelled: "Battle cancelled",
  battleLimitReached: "Battle limit reached",
  notStarted: "The battle hasn't started yet.",
  loggedTooEarly: "This set was logged before your battle began.",
  loggedAfterEnd: "This set was logged after the battle ended.",
  deletedAfterEnd: "This set was deleted after the battle ended.",
  syncWindowClosed:
    "It reached the server over 24 hours after the battle ended.",
  alreadyReported:
    "Your sets for this battle were already reported as complete.",
} as const;
