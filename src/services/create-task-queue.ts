type Task = () => Promise<void>;

/** Returns a function that runs tasks one at a time. A failure reaches only that task's caller. */
export function createTaskQueue(): (task: Task) => Promise<void> {
  let lastResult = Promise.resolve();
  return (task) => {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}
