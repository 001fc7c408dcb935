import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { showToast } from '@utils/toast';

import { useErrorMessage } from './useErrorMessage';

/**
 * Returns a function that dispatches a thunk, shows its failure in a toast, and resolves to whether
 * it succeeded.
 * @returns {(thunk: Function) => Promise<boolean>}
 */
export function useAction() {
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    async (thunk) => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        showToast({ tone: 'error', message: getErrorMessage(error) });
        return false;
      }
    },
    [dispatch, getErrorMessage],
  );
}
