import { useState } from 'react';

import { useAdapters } from '@context/AdaptersContext';
import { useAutosave } from '@hooks/useAutosave';
import { saveIncident } from '@store/thunks';

/**
 * The reason and note of a check whose answer is a problem, which save on every change.
 * @param {{ installId: string, deviceId: string, stepId: string }} target
 * @param {import('@domain/incidents').Incident | null} finding null until the first change
 */
export function useCheckFindingForm(target, finding) {
  const [newId] = useState(useAdapters().createId);
  const [enteredValues, setEnteredValues] = useState(null);
  const { save, ...autosave } = useAutosave();
  const id = finding?.id ?? newId;
  const isSaved = autosave.saveState === 'saved';
  const { reason = null, note = '' } = (isSaved ? finding : enteredValues) ?? {};

  const saveChanges = (changes) => {
    const values = { reason, note, ...changes };
    setEnteredValues(values);
    return save(saveIncident({ ...target, id, kind: 'finding', ...values }));
  };

  return { id, reason, note, saveChanges, ...autosave };
}
