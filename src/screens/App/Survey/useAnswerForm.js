import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { validateAnswer } from '@domain/answer';
import { saveAnswer } from '@store/thunks';

/**
 * The form of one step, which saves on every change. It follows the stored answer, except while a
 * save is pending or has failed, so that neither overwrites what was typed.
 * @param {{ installId: string, deviceId: string, stepId: string }} target
 * @param {import('@domain/evaluation').StepEvaluation} stepEvaluation
 */
export function useAnswerForm(target, stepEvaluation) {
  const dispatch = useDispatch();
  const [save, setSave] = useState({ state: 'saved', error: null });
  const latestSaveRef = useRef(null);
  const isSaved = save.state === 'saved';
  // Formik's `enableReinitialize` resets in an effect, which can undo a keystroke made before it runs.
  const formik = useFormik({ initialValues: { value: null }, validateOnChange: false });
  const { value } = isSaved ? stepEvaluation : formik.values;

  /** Resolves to whether the newest value is written. A save resolves to its error, or null. */
  const waitForSave = async () => !(await latestSaveRef.current);

  const changeValue = async (newValue) => {
    formik.setFieldValue('value', newValue);
    setSave(({ error }) => ({ state: 'saving', error }));
    const pendingSave = dispatch(saveAnswer({ ...target, value: newValue })).then(
      () => null,
      (error) => error,
    );
    latestSaveRef.current = pendingSave;
    const error = await pendingSave;
    if (latestSaveRef.current === pendingSave) {
      setSave({ state: error ? 'failed' : 'saved', error });
    }
    return !error;
  };

  // Prefers the stored evaluation, which also checks for duplicate serials.
  const { status, problem } = isSaved ? stepEvaluation : validateAnswer(stepEvaluation.step, value);

  return {
    value,
    status,
    problem,
    saveState: save.state,
    saveError: save.error,
    changeValue,
    retrySave: () => changeValue(value),
    waitForSave,
  };
}
