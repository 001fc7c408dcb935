import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { listInvalidIncidentFields } from '@domain/incidents';
import { useAction } from '@hooks/useAction';

/**
 * The form of an incident that is saved by a button.
 * @param {object} options
 * @param {import('@domain/incidents').Incident} options.incident the initial values
 * @param {(values: object) => Function} options.createSaveAction returns the thunk that saves them
 * @param {() => void} options.onSaved
 * @param {(values: object) => object} [options.findOtherErrors] returns more messages, by field
 * @returns {{ formik: object, errors: object }} `errors` is empty until the first submit
 */
export function useIncidentForm({ incident, createSaveAction, onSaved, findOtherErrors }) {
  const { t } = useTranslation('incidents');
  const runAction = useAction();

  const formik = useFormik({
    initialValues: incident,
    validate: (values) => {
      const fields = listInvalidIncidentFields(values);
      return {
        ...(fields.includes('reason') && { reason: t('chooseReason') }),
        ...(fields.includes('note') && { note: t(`${incident.kind}.noteMissing`) }),
        ...findOtherErrors?.(values),
      };
    },
    onSubmit: async (values) => {
      if (await runAction(createSaveAction({ ...values, note: values.note.trim() }))) onSaved();
    },
  });
  return { formik, errors: formik.submitCount > 0 ? formik.errors : {} };
}
