import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useAction } from '@hooks/useAction';
import { selectIsOnline, selectStepAsks } from '@store/selectors';
import { resolveAsk, saveAsk } from '@store/thunks';

/**
 * Returns what was asked on one step, and the function that asks. An ask is stored first, and is
 * resolved even if the technician leaves the step.
 * @param {{ installId: string, deviceId: string, stepId: string }} target
 */
export function useStepAsks(target, equipmentType) {
  const runAction = useAction();
  const isOnline = useSelector(selectIsOnline);
  const asks = useSelector((state) => selectStepAsks(state, target.deviceId, target.stepId));
  const [waitingIds, setWaitingIds] = useState([]);

  /** Takes `{ id, text, photoIds?, rings? }`, and resolves to whether the ask was stored. */
  async function askQuestion(ask) {
    const stopWaiting = () => setWaitingIds((ids) => ids.filter((id) => id !== ask.id));
    setWaitingIds((ids) => [...ids, ask.id]);
    const isSaved = await runAction(saveAsk({ ...target, equipmentType, ...ask }));
    if (isSaved) runAction(resolveAsk({ askId: ask.id, isOnline })).then(stopWaiting);
    else stopWaiting();
    return isSaved;
  }

  return { asks, waitingIds, askQuestion };
}
