/** Sets one `onOperation` hook on both stores. */
function observeStorage({ fileStore, keyValueStore }, onOperation) {
  fileStore.onOperation = onOperation;
  keyValueStore.onOperation = onOperation;
}

/** Returns an array that receives each later operation of both stores. */
export function recordOperations(adapters) {
  const operations = [];
  observeStorage(adapters, operation => operations.push(operation));
  return operations;
}

/** Calls `applyFault` for the write at `writeIndex` and for every operation after it. */
function startFaultAtWrite(adapters, writeIndex, applyFault) {
  let writeCount = 0;
  observeStorage(adapters, operation => {
    writeCount += Number(operation.isWrite);
    if (writeCount > writeIndex) {
      applyFault(operation);
    }
  });
}

/** Ends the process during a write: a file stays partial, and no cleanup reaches the stores. */
export function killAtWrite(adapters, writeIndex) {
  let isKilled = false;
  startFaultAtWrite(adapters, writeIndex, ({ name, path }) => {
    if (!isKilled && name === 'writeBase64') {
      adapters.fileStore.files.set(path, 'partial');
    }
    isKilled = true;
    throw new Error(`Process killed at writeIndex=${writeIndex}`);
  });
}

/** Fills the disk just before a write. Reads and removals still succeed. */
export function fillDiskAtWrite(adapters, writeIndex) {
  startFaultAtWrite(adapters, writeIndex, ({ name }) => {
    adapters.fileStore.capacityBytes = 0;
    if (name === 'setItem' || name === 'makeDirectory') {
      throw new Error(`${name} failed on a full disk`);
    }
  });
}

export function clearFaults(adapters) {
  observeStorage(adapters, () => {});
  adapters.fileStore.capacityBytes = Infinity;
}
