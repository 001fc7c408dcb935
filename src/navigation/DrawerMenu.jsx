import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import CountBadge from '@components/atoms/CountBadge';
import Icon from '@components/atoms/Icon';
import LinesetMark from '@components/atoms/LinesetMark';
import ListRow from '@components/molecules/ListRow';
import SignOutButton from '@components/organisms/SignOutButton';
import { useStyles } from '@hooks/useStyles';
import { selectSession, selectUnreadReplyCount } from '@store/selectors';

import { createStyles } from './DrawerMenu.styles';

const ROUTE_ICONS = { Sites: faStore, Guide: faBookOpen, Questions: faComments, Settings: faGear };

const DrawerMenu = ({ state, navigation }) => {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { technician } = useSelector(selectSession);
  const unreadCount = useSelector((storeState) => selectUnreadReplyCount(storeState));

  return (
    <View style={[styles.menu, { paddingBottom: insets.bottom }]}>
      <View style={[styles.account, { paddingTop: insets.top }]}>
        <View style={styles.mark}>
          <LinesetMark size={56} />
        </View>
        <AppText variant="title" color="onHeader" numberOfLines={2}>
          {technician?.displayName}
        </AppText>
        <AppText variant="caption" color="onHeaderMuted" numberOfLines={1}>
          {technician?.email}
        </AppText>
      </View>
      <ScrollView contentContainerStyle={styles.destinations}>
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          return (
            <ListRow
              key={key}
              role="link"
              aria-selected={isActive}
              title={t(`destination.${name}`)}
              titleColor={isActive ? 'primary' : 'text'}
              leading={
                <Icon
                  icon={ROUTE_ICONS[name]}
                  size={20}
                  color={isActive ? 'primary' : 'textMuted'}
                />
              }
              trailing={<CountBadge count={name === 'Questions' ? unreadCount : 0} />}
              onPress={() => (isActive ? navigation.closeDrawer() : navigation.navigate(name))}
              style={[styles.destination, isActive && styles.activeDestination]}
            />
          );
        })}
      </ScrollView>
      <SignOutButton style={styles.signOut} />
    </View>
  );
};

export default memo(DrawerMenu);
