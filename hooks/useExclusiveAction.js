import { useRef, useState } from 'react';

/** Returns `[runAction, isRunning]`. `runAction` ignores calls, such as a double tap, until `action` settles. */
export function useExclusiveAction(action) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
