/** Resolves in a later macrotask, as a native module's promise does, without a timer's delay. */
export function waitForNextTask() {
  return new Promise(resolve =>
    globalThis.scheduler ? globalThis.scheduler.postTask(resolve) : setImmediate(resolve),
  );
}
