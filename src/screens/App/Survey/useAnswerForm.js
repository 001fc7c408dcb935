import { useFormik } from 'formik';

import { validateAnswer } from '@domain/answer';
import { useAutosave } from '@hooks/useAutosave';
import { saveAnswer } from '@store/thunks';

/**
 * The form of one step, which saves on every change. It follows the stored answer, except while a
 * save is pending or has failed, so that neither overwrites what was typed.
 * @param {{ installId: string, deviceId: string, stepId: string }} target
 * @param {import('@domain/evaluation').StepEvaluation} stepEvaluation
 */
export function useAnswerForm(target, stepEvaluation) {
  const { save, ...autosave } = useAutosave();
  const isSaved = autosave.saveState === 'saved';
  // Formik's `enableReinitialize` resets in an effect, which can undo a keystroke made before it runs.
  const formik = useFormik({ initialValues: { value: null }, validateOnChange: false });
  const { value } = isSaved ? stepEvaluation : formik.values;

  const changeValue = (newValue) => {
    formik.setFieldValue('value', newValue);
    return save(saveAnswer({ ...target, value: newValue }));
  };

  // Prefers the stored evaluation, which also checks for duplicate serials.
  const { status, problem } = isSaved ? stepEvaluation : validateAnswer(stepEvaluation.step, value);

  return {
    value,
    status,
    problem,
    changeValue,
    retrySave: () => changeValue(value),
    ...autosave,
  };
}
