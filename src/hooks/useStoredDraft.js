import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { deleteDraft, saveDraft } from '@store/thunks';

/**
 * Returns the functions that write a form's draft. A failed write is ignored, because the form
 * still has its input and has not called it saved.
 * @param {string} draftId from `DRAFT_IDS`
 * @returns {{ saveValues: (values: object) => void, deleteValues: () => void }}
 */
export function useStoredDraft(installId, draftId) {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      saveValues: (values) => dispatch(saveDraft({ installId, draftId, values })).catch(() => {}),
      deleteValues: () => dispatch(deleteDraft({ draftId })).catch(() => {}),
    }),
    [dispatch, installId, draftId],
  );
}
