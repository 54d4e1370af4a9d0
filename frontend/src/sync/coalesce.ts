/**
 * Runs a task one at a time. Calls made during a run share one further run,
 * so each caller gets a run that began after its call.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let following: Promise<void> | null = null;

  function run(): Promise<void> {
    following = null;
    running = task().finally(() => {
      running = null;
    });
    return running;
  }

  return () => {
    if (following) return following;
    if (!running) return run();
    following = running.then(run, run);
    return following;
  };
}
