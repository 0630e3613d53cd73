/** Returns a function that runs its tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    // A task's rejection goes to its own caller and does not stop the next task.
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
