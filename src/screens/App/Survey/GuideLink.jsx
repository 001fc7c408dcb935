import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import Touchable from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { selectGuideSection } from '@store/selectors';

import { createStyles } from './GuideLink.styles';

/** Opens a guide section. Renders nothing when the guide has no section `sectionId`. */
const GuideLink = ({ target, sectionId, color = 'primary', formatLabel = String }) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const section = useSelector((state) => selectGuideSection(state, sectionId));
  if (!section) return null;

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('GuideSection', { sectionId, ...target })}
      style={styles.link}
    >
      <Icon icon={faBookOpen} color={color} />
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {formatLabel(section.title)}
      </AppText>
    </Touchable>
  );
};

export default GuideLink;
