import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import ConfirmButton from '@components/molecules/ConfirmButton';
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
        <ConfirmButton
          variant="text"
          label={t('discard.action')}
          title={t('discard.title')}
          message={t('discard.message')}
          onConfirm={() => runAction(deleteAsk({ askId }))}
        />
      )}
    </View>
  );
};

export default KeptQuestionActions;
