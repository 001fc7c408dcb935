import { useMemo, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { selectDraftValues } from '@store/selectors';
import { deleteDraft, saveDraft } from '@store/thunks';

/**
 * Returns a form's draft as it was on mount, and the functions that write it. A failed write is
 * ignored, because the form still has its input and has not called it saved.
 * @param {string} draftId from `DRAFT_IDS`. A new one needs a remount.
 * @param {(state: object, draftId: string) => object | undefined} [selectValues] reads the draft
 * @returns {{ restoredValues: object | undefined, saveValues: (values: object) => Promise<void>,
 *   deleteValues: () => Promise<void> }}
 */
export function useStoredDraft(installId, draftId, selectValues = selectDraftValues) {
  const store = useStore();
  const dispatch = useDispatch();
  const [restoredValues] = useState(() => selectValues(store.getState(), draftId));
  return useMemo(
    () => ({
      restoredValues,
      saveValues: (values) => dispatch(saveDraft({ installId, draftId, values })).catch(() => {}),
      deleteValues: () => dispatch(deleteDraft({ draftId })).catch(() => {}),
    }),
    [dispatch, installId, draftId, restoredValues],
  );
}
