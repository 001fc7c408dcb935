import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import ConfirmButton from '@components/molecules/ConfirmButton';
import Notice from '@components/molecules/Notice';
import { useAction } from '@hooks/useAction';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useStyles } from '@hooks/useStyles';
import { selectIncidentDrafts } from '@store/selectors';
import { discardIncidentDraft } from '@store/thunks';

import { createStyles } from './Incidents.styles';

/** A draft that cannot be opened shows its whole note. */
const PREVIEW_LINE_COUNT = 2;

const IncidentDraftNotice = ({ installId, draft }) => {
  const { t } = useTranslation('incidents');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const runAction = useAction();
  const { draftId, values, deviceLabel, canSave } = draft;
  const { id, kind, deviceId, note, original } = values;
  const subject = deviceId ? (deviceLabel ?? t('draft.deletedDevice')) : t('site');
  const text = note.trim();

  const openForm = () =>
    navigation.navigate('Incident', {
      installId,
      kind,
      deviceId,
      incidentId: original ? id : undefined,
    });

  return (
    <Notice
      tone="warning"
      icon={faPen}
      title={
        original
          ? t('draft.editTitle', { subject })
          : t('draft.title', { subject, kind: t(`draft.kind.${kind}`) })
      }
      message={!canSave && t('draft.cannotSave')}
      action={canSave && { label: t('draft.open'), onPress: openForm }}
    >
      {text !== '' && (
        <AppText color="warning" numberOfLines={canSave ? PREVIEW_LINE_COUNT : undefined}>
          {t('records:conflict.quoted', { text })}
        </AppText>
      )}
      {!canSave && (
        <ConfirmButton
          variant="outlined"
          label={t('draft.discard')}
          title={t('draft.discardTitle')}
          message={t('draft.discardMessage')}
          confirmLabel={t('common:discard.confirm')}
          onConfirm={() => runAction(discardIncidentDraft({ installId, draftId, values }))}
          style={styles.noticeButton}
        />
      )}
    </Notice>
  );
};

/** The incident forms that closed with unsaved input, so that none is forgotten before Submit. */
const IncidentDraftNotices = ({ installId }) => {
  const drafts = useDeepSelector((state) => selectIncidentDrafts(state, installId));
  return drafts.map((draft) => (
    <IncidentDraftNotice key={draft.draftId} installId={installId} draft={draft} />
  ));
};

export default memo(IncidentDraftNotices);
