export const NO_PROGRESS = "Log sets in a battle to see progress.";
