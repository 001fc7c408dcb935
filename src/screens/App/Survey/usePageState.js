import { useCallback, useState } from 'react';

/** Identifies the survey page of `target`, which is `{ deviceId, stepId }`. */
export function getPageKey({ deviceId, stepId }) {
  return `${deviceId}:${stepId}`;
}

/**
 * `useState` for a component that stays mounted from page to page. The state returns to
 * `initialValue` when `target` names another page, and an earlier page's setter has no effect.
 */
export function usePageState(target, initialValue) {
  const pageKey = getPageKey(target);
  const [state, setState] = useState({ pageKey, value: initialValue });
  const isCurrent = state.pageKey === pageKey;
  if (!isCurrent) setState({ pageKey, value: initialValue });

  const setValue = useCallback(
    (update) =>
      setState((current) => {
        if (current.pageKey !== pageKey) return current;
        return { pageKey, value: typeof update === 'function' ? update(current.value) : update };
      }),
    [pageKey],
  );

  return [isCurrent ? state.value : initialValue, setValue];
}
