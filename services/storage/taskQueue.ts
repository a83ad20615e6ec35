import { ignoreRejection } from "@/utils/ignoreRejection";

export interface TaskQueue {
  /** Runs `task` after every earlier task has settled. */
  enqueueTask: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let tail = Promise.resolve();
  return {
    enqueueTask: (task) => {
      const result = tail.then(task);
      // The caller receives the rejection through `result`.
      tail = ignoreRejection(result);
      return result;
    },
  };
}
