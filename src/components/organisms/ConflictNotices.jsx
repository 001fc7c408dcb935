import { faCodeMerge } from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import Notice from '@components/molecules/Notice';
import { useAction } from '@hooks/useAction';
import { useFormatters } from '@hooks/useFormatters';
import { useStyles } from '@hooks/useStyles';
import { selectConflicts } from '@store/selectors';
import { saveAnswer } from '@store/thunks';

import { createStyles } from './SyncNotices.styles';

const ConflictNotice = ({ conflict, title, action }) => {
  const { t } = useTranslation('records');
  const styles = useStyles(createStyles);
  const { formatDateTime } = useFormatters();
  const { type, edit, text, keptText, authorName } = conflict;
  const quote = (each) =>
    each === null ? t('conflict.blank') : t('conflict.quoted', { text: each });

  return (
    <Notice
      tone="warning"
      icon={faCodeMerge}
      title={title}
      message={t(`conflict.${type}.message`, {
        text: quote(text),
        keptText: quote(keptText),
        source: [authorName, formatDateTime(edit.updatedAt)].filter(Boolean).join(', '),
      })}
    >
      {action && (
        <View style={styles.actions}>
          <Button variant="outlined" {...action} />
        </View>
      )}
    </Notice>
  );
};

/** The answers to one step that lost to a concurrent answer. A serial is changed in its own field. */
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
        title={t('conflict.stepTitle')}
        action={
          isEditable &&
          !conflict.step.isSerial && {
            label: t('conflict.useOther'),
            onPress: () => runAction(saveAnswer({ ...target, value: conflict.edit.value })),
          }
        }
      />
    ));
};

/** Every answer, device name and signature of an install that lost to a concurrent one. */
const ConflictNotices = ({ installId, onOpenStep }) => {
  const { t } = useTranslation('records');
  const conflicts = useSelector((state) => selectConflicts(state, installId));

  return conflicts.map((conflict, index) => {
    const { type, device, step } = conflict;
    return (
      <ConflictNotice
        key={index}
        conflict={conflict}
        title={t(`conflict.${type}.title`, { device: device?.label, step: step?.label })}
        action={
          step && { label: t('conflict.openStep'), onPress: () => onOpenStep(device.id, step.id) }
        }
      />
    );
  });
};

export default ConflictNotices;
