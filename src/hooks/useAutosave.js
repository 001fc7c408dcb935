import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Tracks the newest save of a form that saves on every change. `save(action)` and `waitForSave()`
 * resolve to whether it was written.
 * @returns {{ saveState: 'saved' | 'saving' | 'failed', saveError: Error | null,
 *   save: (action: Function) => Promise<boolean>, waitForSave: () => Promise<boolean> }}
 */
export function useAutosave() {
  const dispatch = useDispatch();
  const [status, setStatus] = useState({ saveState: 'saved', saveError: null });
  // Holds a promise that resolves to the save's error, or null.
  const latestSaveRef = useRef(null);

  const save = async (action) => {
    setStatus(({ saveError }) => ({ saveState: 'saving', saveError }));
    const pendingSave = dispatch(action).then(
      () => null,
      (error) => error,
    );
    latestSaveRef.current = pendingSave;
    const saveError = await pendingSave;
    if (latestSaveRef.current === pendingSave) {
      setStatus({ saveState: saveError ? 'failed' : 'saved', saveError });
    }
    return !saveError;
  };

  return { ...status, save, waitForSave: async () => !(await latestSaveRef.current) };
}
