import { useRef, useState } from 'react';
import { useAppStore } from './useAppStore';

/** `runTask` ignores calls while `task` is running, and shows `failureMessage` in a toast if it rejects. */
export function useExclusiveTask<Arguments extends unknown[]>(
  task: (...args: Arguments) => Promise<void>,
  failureMessage: string,
) {
  const showToast = useAppStore(state => state.showToast);
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  async function runTask(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...args);
    } catch {
      showToast({ message: failureMessage, tone: 'error' });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
