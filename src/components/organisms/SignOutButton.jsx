import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import { useAction } from '@hooks/useAction';
import { selectUnsentCount } from '@store/selectors';
import { signOut } from '@store/thunks';

const SignOutDialog = ({ onClose }) => {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const runAction = useAction();
  const unsentCount = useSelector(selectUnsentCount);

  const handleViewItems = () => {
    onClose();
    navigation.navigate('Outbox');
  };
  const handleSignOut = () => {
    onClose();
    runAction(signOut());
  };

  return unsentCount > 0 ? (
    <ConfirmDialog
      isVisible
      title={t('signOutBlocked.title')}
      message={t('signOutBlocked.message', { count: unsentCount })}
      confirmLabel={t('signOutBlocked.action')}
      cancelLabel={t('common:close')}
      onConfirm={handleViewItems}
      onCancel={onClose}
    />
  ) : (
    <ConfirmDialog
      isVisible
      title={t('signOutConfirm.title')}
      message={t('signOutConfirm.message')}
      confirmLabel={t('signOut')}
      onConfirm={handleSignOut}
      onCancel={onClose}
    />
  );
};

/** Confirms before signing out. Sign-out is blocked while the outbox is not empty. */
const SignOutButton = ({ style }) => {
  const { t } = useTranslation('auth');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button
        variant="outlined"
        icon={faArrowRightFromBracket}
        label={t('signOut')}
        onPress={() => setIsDialogOpen(true)}
        style={style}
      />
      {isDialogOpen && <SignOutDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
};

export default SignOutButton;
