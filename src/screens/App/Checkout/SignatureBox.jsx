import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import Touchable from '@components/atoms/Touchable';
import ActionTile from '@components/molecules/ActionTile';
import ConfirmButton from '@components/molecules/ConfirmButton';
import MediaImage from '@components/molecules/MediaImage';
import { useAction } from '@hooks/useAction';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useFormatters } from '@hooks/useFormatters';
import { useStyles } from '@hooks/useStyles';
import { selectSignature } from '@store/selectors';
import { deleteSignature } from '@store/thunks';

import { createStyles } from './SignatureBox.styles';

const SignedCard = ({ installId, signature, isEditable, onSign }) => {
  const { t } = useTranslation('checkout');
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const { formatRecentTime } = useFormatters();
  const time = formatRecentTime(signature.signedAt);

  return (
    <Card isDivided>
      <Touchable
        aria-label={isEditable ? t('signOff.signAgain') : t('signOff.signature')}
        isDisabled={!isEditable}
        onPress={onSign}
      >
        <MediaImage
          localUri={signature.imageUri}
          remoteKey={signature.remoteKey}
          alt={t('signOff.signature')}
          contentFit="contain"
          style={styles.image}
          frameStyle={styles.paper}
        />
      </Touchable>
      <View style={styles.footer}>
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {isEditable ? t('signOff.signedEditable', { time }) : t('signOff.signed', { time })}
        </AppText>
        {isEditable && (
          <ConfirmButton
            variant="text"
            label={t('signOff.clear')}
            title={t('signOff.clearTitle')}
            message={t('signOff.clearMessage')}
            onConfirm={() => runAction(deleteSignature({ installId }))}
          />
        )}
      </View>
    </Card>
  );
};

/** The saved signature, or a tile that opens the pad. */
const SignatureBox = ({ installId, isEditable }) => {
  const { t } = useTranslation('checkout');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const signature = useDeepSelector((state) => selectSignature(state, installId));
  const handleSign = () => navigation.navigate('Signature', { installId });

  if (signature) {
    return (
      <SignedCard
        installId={installId}
        signature={signature}
        isEditable={isEditable}
        onSign={handleSign}
      />
    );
  }
  if (!isEditable) return null;
  return (
    <ActionTile
      icon={faSignature}
      label={t('signOff.sign')}
      onPress={handleSign}
      style={styles.emptyTile}
    />
  );
};

export default memo(SignatureBox);
