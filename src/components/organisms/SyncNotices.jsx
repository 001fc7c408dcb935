import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@components/atoms/Button';
import Notice from '@components/molecules/Notice';
import { useAction } from '@hooks/useAction';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useRetry } from '@hooks/useRetry';
import { useStyles } from '@hooks/useStyles';
import {
  isInstallProblem,
  needsAttention,
  useSyncConditionText,
} from '@hooks/useSyncConditionText';
import { selectSyncStatus } from '@store/selectors';
import { acknowledgeDroppedItems } from '@store/thunks';

import DiscardAllButton from './DiscardAllButton';
import { createStyles } from './SyncNotices.styles';

const ConditionActions = ({ condition, installId, isOnOutboxScreen }) => {
  const { t } = useTranslation('syncStatus');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const runAction = useAction();
  const retryProps = useRetry({ installId });
  const { type, count, error, droppedItems } = condition;
  if (!error && !droppedItems) return null;

  return (
    <View style={styles.actions}>
      {error && (
        <Button
          variant="outlined"
          label={isOnOutboxScreen ? t('retryAll') : t('common:retry')}
          {...retryProps}
        />
      )}
      {error && !isOnOutboxScreen && (
        <Button
          variant="outlined"
          label={t('auth:signOutBlocked.action')}
          onPress={() => navigation.navigate('Outbox', { installId })}
        />
      )}
      {type === 'rejected' && isOnOutboxScreen && (
        <DiscardAllButton installId={installId} count={count} />
      )}
      {droppedItems && (
        <Button
          variant="outlined"
          label={t('acknowledge')}
          onPress={() => runAction(acknowledgeDroppedItems({ installId, reason: type }))}
        />
      )}
    </View>
  );
};

/** A notice for each sync problem: one install's, or the whole phone's without `installId`. */
const SyncNotices = ({ installId, isOnOutboxScreen = false }) => {
  const getConditionText = useSyncConditionText();
  const isShown = isOnOutboxScreen ? needsAttention : isInstallProblem;
  const conditions = useDeepSelector((state) =>
    selectSyncStatus(state, installId).conditions.filter(isShown),
  );

  // `ReviewStatus` shows a missing install and a rejected submit.
  return conditions
    .filter(({ type }) => type !== 'missing' && type !== 'submit_rejected')
    .map((condition) => (
      <Notice key={condition.type} {...getConditionText(condition)} isAnnounced={false}>
        <ConditionActions
          condition={condition}
          installId={installId}
          isOnOutboxScreen={isOnOutboxScreen}
        />
      </Notice>
    ));
};

export default SyncNotices;
