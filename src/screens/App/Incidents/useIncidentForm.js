import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAdapters } from '@context/AdaptersContext';
import { INCIDENT_DEFAULTS, listInvalidIncidentFields } from '@domain/incidents';
import { useAction } from '@hooks/useAction';
import { useStoredDraft } from '@hooks/useStoredDraft';
import { DRAFT_IDS, selectIncidentDraft, selectIsIncidentUnsaved } from '@store/selectors';
import { discardIncidentDraft } from '@store/thunks';

function getValuesOf({ id, reason, note }) {
  return { id, reason, note, original: { reason, note } };
}

/**
 * The form of an incident that is saved by a button. Until then, its input is a stored draft.
 * @param {object} options
 * @param {{ installId: string, kind: string, deviceId: string | null }} options.target
 * @param {import('@domain/incidents').Incident} [options.stored] the incident to edit
 * @param {object} [options.presetValues] these replace the draft's
 * @param {(values: object) => Function} options.createSaveAction returns the thunk that saves them
 * @param {() => void} options.onSaved
 * @param {(values: object) => object} [options.findOtherErrors] returns more messages, by field
 * @returns {{ formik: object, errors: object, hasUnsavedInput: boolean,
 *   discardDraft: () => Promise<boolean>, resetToStored: () => void }} `errors` is empty until the
 *   first submit
 */
export function useIncidentForm({
  target,
  stored,
  presetValues,
  createSaveAction,
  onSaved,
  findOtherErrors,
}) {
  const { t } = useTranslation('incidents');
  const runAction = useAction();
  const { createId } = useAdapters();
  const { installId, kind, deviceId } = target;
  const isNew = !stored;
  const draftId = isNew ? DRAFT_IDS.incident(target) : DRAFT_IDS.incidentEdit(stored.id);
  const { restoredValues, saveValues, deleteValues } = useStoredDraft(
    installId,
    draftId,
    selectIncidentDraft,
  );
  const [initialValues] = useState(() => ({
    ...INCIDENT_DEFAULTS,
    kind,
    deviceId,
    ...(isNew ? { id: createId(), original: null } : getValuesOf(stored)),
    ...restoredValues,
    ...presetValues,
  }));

  const formik = useFormik({
    initialValues,
    validate: (values) => {
      const fields = listInvalidIncidentFields(values);
      return {
        ...(fields.includes('reason') && { reason: t('chooseReason') }),
        ...(fields.includes('note') && { note: t(`${kind}.noteMissing`) }),
        ...findOtherErrors?.(values),
      };
    },
    onSubmit: async ({ original: _original, ...values }) => {
      // A withdrawal is final, so an edit of a withdrawn incident becomes a new one.
      const id = stored?.isWithdrawn ? createId() : values.id;
      const action = createSaveAction({ ...values, installId, id, note: values.note.trim() });
      if (!(await runAction(action))) return;
      await deleteValues();
      onSaved();
    },
  });

  const { values } = formik;
  const hasUnsavedInput = useSelector((state) => selectIsIncidentUnsaved(state, installId, values));
  // A new incident's id is stored before any input, so that its photos have their owner.
  const needsDraft = isNew || hasUnsavedInput;
  useEffect(() => {
    if (needsDraft) saveValues(values);
    else deleteValues();
  }, [needsDraft, values, saveValues, deleteValues]);

  return {
    formik,
    errors: formik.submitCount > 0 ? formik.errors : {},
    hasUnsavedInput,
    discardDraft: () => runAction(discardIncidentDraft({ installId, draftId, values })),
    resetToStored: () => formik.setValues({ ...values, ...getValuesOf(stored) }),
  };
}
