import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlug } from '@fortawesome/free-solid-svg-icons/faPlug';
import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import StatusChip from '@components/atoms/StatusChip';
import ConfirmButton from '@components/molecules/ConfirmButton';
import ListRow from '@components/molecules/ListRow';
import { useTheme } from '@context/ThemeContext';
import { COMMISSION_STEP_ID } from '@domain/steps';
import { useAction } from '@hooks/useAction';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useRetry } from '@hooks/useRetry';
import { useStyles } from '@hooks/useStyles';
import { discardOutboxItem } from '@store/thunks';

import { createStyles } from './OutboxItemCard.styles';

const KIND_ICONS = {
  answer: faPen,
  photo: faCamera,
  signature: faSignature,
  commission: faPlug,
  question: faComment,
  message: faComment,
  flagReply: faComment,
  submit: faPaperPlane,
  device: faTag,
  deletion: faTrashCan,
  incident: faTriangleExclamation,
};

const STATE_APPEARANCE = {
  queued: { tone: 'neutral', icon: faClock },
  uploading: { tone: 'primary', icon: faCloudArrowUp },
  failed: { tone: 'error', icon: faCircleExclamation },
};

const FailureActions = ({ item }) => {
  const { t } = useTranslation('checkout');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const runAction = useAction();
  const getErrorMessage = useErrorMessage();
  const { id, installId, deviceId, stepId, lastError } = item;
  const retryProps = useRetry({ installId, itemIds: [id] });

  const handleOpen = () =>
    deviceId
      ? navigation.navigate('Survey', { installId, deviceId, stepId: stepId ?? COMMISSION_STEP_ID })
      : navigation.navigate('Checkout', { installId }, { pop: true });

  return (
    <View style={styles.failure}>
      <AppText variant="caption" color="error">
        {getErrorMessage(lastError)}
      </AppText>
      <View style={styles.actions}>
        <Button variant="tonal" label={t('common:retry')} {...retryProps} style={styles.action} />
        <Button
          variant="outlined"
          label={deviceId ? t('outbox.openStep') : t('title')}
          onPress={handleOpen}
          style={styles.action}
        />
        <ConfirmButton
          variant="danger"
          label={t('outbox.discard')}
          title={t('outbox.discardTitle')}
          message={t('outbox.discardMessage')}
          onConfirm={() => runAction(discardOutboxItem({ itemId: id }))}
          style={styles.action}
        />
      </View>
    </View>
  );
};

/** One unsent item. `siteName` is shown when the list spans several installs. */
const OutboxItemCard = ({ item, siteName }) => {
  const { t } = useTranslation('checkout');
  const { kind, state, deviceLabel, stepLabel, attempts } = item;
  const styles = useStyles(createStyles);
  const { isNarrow } = useTheme();
  const appearance = STATE_APPEARANCE[state];
  const stateChip = <StatusChip {...appearance} label={t(`itemState.${state}`)} />;

  return (
    <Card>
      <ListRow
        title={t(`outbox.kind.${kind}`)}
        subtitle={[siteName, deviceLabel, stepLabel].filter(Boolean).join(' · ')}
        leading={<IconTile icon={KIND_ICONS[kind]} tone={appearance.tone} />}
        trailing={!isNarrow && stateChip}
      >
        {attempts > 0 && (
          <AppText variant="caption" color="textMuted">
            {t('syncStatus:attempts', { count: attempts })}
          </AppText>
        )}
        {isNarrow && <View style={styles.stackedChip}>{stateChip}</View>}
      </ListRow>
      {state === 'failed' && <FailureActions item={item} />}
    </Card>
  );
};

export default OutboxItemCard;
