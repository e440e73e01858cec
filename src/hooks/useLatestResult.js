import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Calls `load` whenever `key` changes to a non-null value and returns the last `{ value, error }`,
 * with `isStale` set while that belongs to an earlier key. One load runs at a time and keys that
 * pass in the meantime are skipped, so dragging a slider builds up no backlog.
 */
export function useLatestResult(key, load) {
  const [result, setResult] = useState({ key: null });
  const [enqueue] = useState(() => pLimit(1));
  const loadResult = useEffectEvent(async () => {
    try {
      setResult({ key, value: await load() });
    } catch (error) {
      setResult({ key, error });
    }
  });

  useEffect(() => {
    let isCurrent = key !== null;
    enqueue(() => isCurrent && loadResult());
    return () => {
      isCurrent = false;
    };
  }, [key, enqueue]);

  const isStale = result.key !== key;
  return { value: result.value, error: isStale ? undefined : result.error, isStale };
}
