type Task = () => Promise<void>;

/** Returns a function that runs tasks one at a time, in order. A failure rejects only its own task. */
export function createTaskQueue(): (task: Task) => Promise<void> {
  let tail = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Calls made while `task` waits in the queue share that run, which starts after all of them. */
export function coalesceTask(task: Task, enqueue = createTaskQueue()): Task {
  let waitingRun: Promise<void> | undefined;
  return () =>
    (waitingRun ??= enqueue(() => {
      waitingRun = undefined;
      return task();
    }));
}
