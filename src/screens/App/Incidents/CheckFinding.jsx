import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Card from '@components/atoms/Card';
import NoteField from '@components/molecules/NoteField';
import Notice from '@components/molecules/Notice';
import { useAdapters } from '@context/AdaptersContext';
import { getOptionLabel } from '@domain/step-text';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useStyles } from '@hooks/useStyles';
import AttachmentField from '@screens/App/Attachments/AttachmentField';
import GuideLink from '@screens/App/Survey/GuideLink';
import { saveIncident } from '@store/thunks';

import ArrivalQuestion from './ArrivalQuestion';
import { createStyles } from './Incidents.styles';

/**
 * The details of a check whose answer is a problem. They save on every change, as an answer does.
 * `finding` is null until the first change.
 */
const CheckFinding = ({ target, step, answer, finding, isEditable }) => {
  const { t } = useTranslation('incidents');
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  const [newId] = useState(useAdapters().createId);
  // The values that are being saved, or whose save failed.
  const [unsavedValues, setUnsavedValues] = useState(null);
  const [saveError, setSaveError] = useState(null);
  const latestValuesRef = useRef(null);
  const id = finding?.id ?? newId;
  const { reason = null, note = '' } = unsavedValues ?? finding ?? {};

  const saveChanges = async (changes) => {
    const values = { reason, note, ...changes };
    latestValuesRef.current = values;
    setUnsavedValues(values);
    try {
      await dispatch(saveIncident({ ...target, id, kind: 'finding', ...values }));
      setSaveError(null);
      if (latestValuesRef.current === values) setUnsavedValues(null);
    } catch (error) {
      setSaveError(error);
    }
  };

  return (
    <Card isPadded style={styles.stack}>
      <Notice
        isAnnounced
        tone="warning"
        title={`${t('finding.state')}:`}
        message={getOptionLabel(step, answer)}
      />
      <GuideLink
        target={target}
        sectionId={step.troubleshootingSectionId}
        formatLabel={(title) => t('finding.tryFirst', { title })}
      />
      <ArrivalQuestion
        value={reason}
        onChange={isEditable && ((newReason) => saveChanges({ reason: newReason }))}
      />
      <NoteField
        label={t('optionalNote')}
        value={note}
        readOnly={!isEditable}
        onChangeText={(text) => saveChanges({ note: text })}
      />
      {saveError && (
        <Notice tone="error" message={getErrorMessage(saveError)}>
          <Button
            variant="outlined"
            label={t('survey:saveAgain')}
            onPress={() => saveChanges()}
            style={styles.noticeAction}
          />
        </Notice>
      )}
      <AttachmentField
        installId={target.installId}
        ownerId={id}
        title={step.label}
        isEditable={isEditable}
        onBeforeAdd={() => saveChanges()}
      />
      <AppText variant="caption" color="textMuted">
        {t('audience')}
      </AppText>
    </Card>
  );
};

export default CheckFinding;
