import { useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { listInvalidIncidentFields } from '@domain/incidents';
import { useAction } from '@hooks/useAction';
import { useStoredDraft } from '@hooks/useStoredDraft';
import { DRAFT_IDS } from '@store/selectors';

/**
 * The form of an incident that is saved by a button. Until then, a new one is a stored draft.
 * @param {object} options
 * @param {string} options.installId
 * @param {boolean} options.isNew
 * @param {import('@domain/incidents').Incident} options.incident the initial values
 * @param {(values: object) => Function} options.createSaveAction returns the thunk that saves them
 * @param {() => void} options.onSaved
 * @param {(values: object) => object} [options.findOtherErrors] returns more messages, by field
 * @returns {{ formik: object, errors: object, hasUnsavedInput: boolean, deleteDraft: () => void }}
 *   `errors` is empty until the first submit
 */
export function useIncidentForm({
  installId,
  incident,
  isNew,
  createSaveAction,
  onSaved,
  findOtherErrors,
}) {
  const { t } = useTranslation('incidents');
  const runAction = useAction();
  const draftId = DRAFT_IDS.incident({ installId, ...incident });
  const { saveValues, deleteValues } = useStoredDraft(installId, draftId);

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
      const isSaved = await runAction(createSaveAction({ ...values, note: values.note.trim() }));
      if (!isSaved) return;
      if (isNew) deleteValues();
      onSaved();
    },
  });

  const { values } = formik;
  useEffect(() => {
    if (isNew) saveValues(values);
  }, [isNew, values, saveValues]);

  return {
    formik,
    errors: formik.submitCount > 0 ? formik.errors : {},
    hasUnsavedInput: formik.dirty || (isNew && values.note !== ''),
    deleteDraft: deleteValues,
  };
}
