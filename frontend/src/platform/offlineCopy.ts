// An installed app has all its files.

export function keepOfflineCopy(): void {}

export function completeOfflineCopy(): void {}
