/**
 * Runs `task` at once, then at most once per `intervalMs` after it settles. Calls made meanwhile
 * become one more run, so the last call is never lost.
 */
export function throttleTask(task: () => unknown, intervalMs: number): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runTask(): Promise<void> {
    isRunning = true;
    isRequested = false;
    try {
      await task();
    } finally {
      setTimeout(() => {
        isRunning = false;
        if (isRequested) void runTask();
      }, intervalMs);
    }
  }

  return () => {
    if (isRunning) isRequested = true;
    else void runTask();
  };
}
