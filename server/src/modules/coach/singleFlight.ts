/** Runs at most one task for each key in this process. Concurrent callers share its result. */
export class SingleFlight<Result> {
  private readonly tasksByKey = new Map<string, Promise<Result>>();

  runTask(key: string, startTask: () => Promise<Result>): Promise<Result> {
    const task =
      this.tasksByKey.get(key) ??
      startTask().finally(() => this.tasksByKey.delete(key));
    this.tasksByKey.set(key, task);
    return task;
  }

  async waitForTasks(): Promise<void> {
    await Promise.allSettled(this.tasksByKey.values());
  }
}
