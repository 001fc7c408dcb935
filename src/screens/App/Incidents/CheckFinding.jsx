import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import NoteField from '@components/molecules/NoteField';
import Notice from '@components/molecules/Notice';
import { getOptionLabel } from '@domain/step-text';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useStyles } from '@hooks/useStyles';
import AttachmentField from '@screens/App/Attachments/AttachmentField';
import GuideLink from '@screens/App/Survey/GuideLink';

import ArrivalQuestion from './ArrivalQuestion';
import { createStyles } from './Incidents.styles';

/** The details of a check whose answer is a problem. `form` is from `useCheckFindingForm`. */
const CheckFinding = ({ target, step, answer, form, isEditable }) => {
  const { t } = useTranslation('incidents');
  const styles = useStyles(createStyles);
  const getErrorMessage = useErrorMessage();
  const { id, reason, note, saveError, saveChanges } = form;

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
        <Notice
          tone="error"
          message={getErrorMessage(saveError)}
          action={{ label: t('survey:saveAgain'), onPress: () => saveChanges() }}
        />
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
