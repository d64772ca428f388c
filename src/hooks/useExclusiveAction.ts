import { useRef } from 'react';

/** Returns a handler that runs `action` and ignores calls until it settles, so that a double tap acts once. */
export function useExclusiveAction(action: () => Promise<unknown>): () => void {
  const isRunningRef = useRef(false);

  return () => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void action().finally(() => {
      isRunningRef.current = false;
    });
  };
}
