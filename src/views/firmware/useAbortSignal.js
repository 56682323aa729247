import {useCallback, useEffect, useRef} from 'react';

/**
 * For one cancellable task at a time. `abortTask` and unmounting abort the
 * signal that `createSignal` returned last.
 */
export const useAbortSignal = () => {
  const controllerRef = useRef(null);
  const createSignal = useCallback(() => {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }, []);
  const abortTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => abortTask, [abortTask]);
  return {createSignal, abortTask};
};
