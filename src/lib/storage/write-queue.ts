/** Runs the tasks of one key in order. A failed task does not block later ones. */
export class WriteQueue {
  private readonly lastTaskByKey = new Map<string, Promise<unknown>>();

  async enqueue<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const previousTask = this.lastTaskByKey.get(key) ?? Promise.resolve();
    const currentTask = previousTask.then(task, task);
    this.lastTaskByKey.set(key, currentTask);
    try {
      return await currentTask;
    } finally {
      if (this.lastTaskByKey.get(key) === currentTask) this.lastTaskByKey.delete(key);
    }
  }
}
