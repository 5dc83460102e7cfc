/** Returns a function that runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    // A rejection belongs to the task's caller and does not stop later tasks.
    tail = Promise.allSettled([result]);
    return result;
  };
}
