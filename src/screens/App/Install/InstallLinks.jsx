import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import CountBadge from '@components/atoms/CountBadge';
import { useStyles } from '@hooks/useStyles';
import { selectUnreadReplyCount } from '@store/selectors';

import { createStyles } from './InstallLinks.styles';

/** Guide, Questions and, when `onAddDevice` is given, Add device. */
const InstallLinks = ({ installId, onAddDevice }) => {
  const { t } = useTranslation('install');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const unreadCount = useSelector((state) => selectUnreadReplyCount(state, installId));
  const questionsLabel = t('common:destination.Questions');

  return (
    <View style={styles.links}>
      <Button
        variant="tonal"
        icon={faBookOpen}
        label={t('common:destination.Guide')}
        onPress={() => navigation.navigate('Guide')}
        style={styles.link}
      />
      <View style={styles.badgedLink}>
        <Button
          variant="tonal"
          icon={faComments}
          label={questionsLabel}
          aria-label={
            unreadCount > 0 ? t('unreadQuestions', { count: unreadCount }) : questionsLabel
          }
          onPress={() => navigation.navigate('Questions', { installId })}
          style={styles.link}
        />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      {onAddDevice && (
        <Button
          variant="tonal"
          icon={faPlus}
          label={t('addDevice.title')}
          onPress={onAddDevice}
          style={styles.link}
        />
      )}
    </View>
  );
};

export default InstallLinks;
