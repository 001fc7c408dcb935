import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import { selectIsOnline } from '@store/selectors';
import { deleteAsk, escalateAsk } from '@store/thunks';

import { createStyles } from './Conversation.styles';

/** Sends a question that is kept on the phone to the install team or, with `canDiscard`, discards it. */
const KeptQuestionActions = ({ askId, canDiscard }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const isOnline = useSelector(selectIsOnline);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.actions}>
      <Button
        variant="outlined"
        icon={faPaperPlane}
        label={isOnline ? t('askTeam') : t('sendWhenOnline')}
        onPress={() => runAction(escalateAsk({ askId }))}
        style={styles.action}
      />
      {canDiscard && (
        <Button variant="text" label={t('discard.action')} onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.action')}
        onConfirm={() => runAction(deleteAsk({ askId }))}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
};

export default KeptQuestionActions;
