import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Overlay from '@components/atoms/Overlay';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './ConfirmDialog.styles';

/** Asks before an action. Android's back button and the backdrop cancel it. */
const ConfirmDialog = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) => {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  if (!isVisible) return null;

  return (
    <Overlay title={title} onDismiss={onCancel} contentContainerStyle={styles.container}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView>
          <Dialog.Content style={styles.texts}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
            {children}
          </Dialog.Content>
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <Button
            variant="outlined"
            label={cancelLabel ?? t('cancel')}
            onPress={onCancel}
            style={styles.action}
          />
          <Button
            variant={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            onPress={onConfirm}
            style={styles.action}
          />
        </Dialog.Actions>
      </View>
    </Overlay>
  );
};

export default ConfirmDialog;
