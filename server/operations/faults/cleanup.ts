const cleanups: (() => Promise<unknown>)[] = [];

export function addCleanup(cleanup: () => Promise<unknown>): void {
  cleanups.push(cleanup);
}

/** Runs the newest cleanup first, including those that are added meanwhile. A failure does not skip the others. */
export async function runCleanups(): Promise<void> {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) await cleanup().catch(console.error);
}
