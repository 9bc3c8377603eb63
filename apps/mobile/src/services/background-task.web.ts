// A browser has no background tasks.

export function defineBackgroundWork(): void {}

export async function setBackgroundWorkOn(): Promise<void> {}
