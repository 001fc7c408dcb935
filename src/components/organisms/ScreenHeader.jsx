import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faBars } from '@fortawesome/free-solid-svg-icons/faBars';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@components/atoms/AppText';
import IconButton from '@components/atoms/IconButton';
import { FontScaleLimitContext } from '@context/FontScaleLimitContext';
import { useStyles } from '@hooks/useStyles';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './ScreenHeader.styles';

const LeadingButton = () => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const buttonProps = navigation.openDrawer
    ? { icon: faBars, label: t('openMenu'), onPress: () => navigation.openDrawer() }
    : { icon: faArrowLeft, label: t('goBack'), onPress: () => navigation.goBack() };
  return <IconButton color="onHeader" {...buttonProps} />;
};

/** The navy header. A drawer screen gets the menu button, any other Back. Children go below. */
const ScreenHeader = ({ title, subtitle, actions, children }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <FontScaleLimitContext value={COMPACT_FONT_SCALE}>
        <View style={styles.bar}>
          <LeadingButton />
          <View style={[styles.titles, !actions && styles.titlesWithoutActions]}>
            <AppText role="heading" variant="title" color="onHeader" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="onHeaderMuted" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
        {children ? <View style={styles.extension}>{children}</View> : null}
      </FontScaleLimitContext>
    </View>
  );
};

export default ScreenHeader;
