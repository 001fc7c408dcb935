import { faCodeMerge } from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '@components/molecules/Notice';
import { useAction } from '@hooks/useAction';
import { useFormatters } from '@hooks/useFormatters';
import { selectConflicts } from '@store/selectors';
import { saveAnswer } from '@store/thunks';
import { quoteIncidentDetails } from '@utils/incidentText';
import { formatWiring } from '@utils/wiringText';

function quoteText(t, text) {
  return text ? t('conflict.quoted', { text }) : t('conflict.blank');
}

function describeIncidentEdit(t, kind, { reason, note, isWithdrawn }) {
  return isWithdrawn
    ? t('conflict.incident.removed')
    : quoteIncidentDetails(t, { kind, reason, note });
}

function describeContents(t, { step, incident, edit, text, keptText, keptValue }) {
  if (step?.kind === 'wiring') {
    const quoteWiring = (pairs) => quoteText(t, pairs && formatWiring(t, pairs));
    return { text: quoteWiring(edit.value), keptText: quoteWiring(keptValue) };
  }
  if (!incident) return { text: quoteText(t, text), keptText: quoteText(t, keptText) };
  return {
    text: describeIncidentEdit(t, incident.kind, edit),
    keptText: describeIncidentEdit(t, incident.kind, incident),
  };
}

function getTitle(t, { type, device, step, incident }) {
  const key = incident ? `incident.${incident.kind}` : `${type}.title`;
  return t(`conflict.${key}`, { device: device?.label ?? t('incidents:site'), step: step?.label });
}

const ConflictNotice = ({ conflict, title, action }) => {
  const { t } = useTranslation('records');
  const { formatDateTime } = useFormatters();
  const { type, edit, authorName } = conflict;

  return (
    <Notice
      tone="warning"
      icon={faCodeMerge}
      title={title ?? getTitle(t, conflict)}
      message={t(`conflict.${type}.message`, {
        ...describeContents(t, conflict),
        source: [authorName, formatDateTime(edit.updatedAt)].filter(Boolean).join(', '),
      })}
      action={action}
    />
  );
};

/** The answers and findings of one step that lost to a concurrent one. A serial is changed in its own field. */
export const StepConflictNotices = ({ target, isEditable }) => {
  const { t } = useTranslation('records');
  const runAction = useAction();
  const conflicts = useSelector((state) => selectConflicts(state, target.installId));

  return conflicts
    .filter(({ device, step }) => device?.id === target.deviceId && step?.id === target.stepId)
    .map((conflict, index) => (
      <ConflictNotice
        key={index}
        conflict={conflict}
        title={conflict.type === 'answer' ? t('conflict.stepTitle') : undefined}
        action={
          isEditable &&
          conflict.type === 'answer' &&
          !conflict.step.isSerial && {
            label: t('conflict.useOther'),
            onPress: () => runAction(saveAnswer({ ...target, value: conflict.edit.value })),
          }
        }
      />
    ));
};

/** The reasons and notes of one incident that lost to a concurrent edit. */
export const IncidentConflictNotices = ({ installId, incidentId }) => {
  const conflicts = useSelector((state) => selectConflicts(state, installId));

  return conflicts
    .filter(({ incident }) => incident?.id === incidentId)
    .map((conflict, index) => <ConflictNotice key={index} conflict={conflict} />);
};

/** Every answer, device name, incident and signature of an install that lost to a concurrent one. */
const ConflictNotices = ({ installId, onOpenStep }) => {
  const { t } = useTranslation('records');
  const conflicts = useSelector((state) => selectConflicts(state, installId));

  return conflicts.map((conflict, index) => {
    const { device, step } = conflict;
    return (
      <ConflictNotice
        key={index}
        conflict={conflict}
        action={
          step && { label: t('conflict.openStep'), onPress: () => onOpenStep(device.id, step.id) }
        }
      />
    );
  });
};

export default ConflictNotices;
