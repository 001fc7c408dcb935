import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { View } from 'react-native';

import Icon from '@components/atoms/Icon';
import { useStyles } from '@hooks/useStyles';

import GuideMarkdown from './GuideMarkdown';
import { createStyles } from './SectionReader.styles';

/** A blockquote, which the guide uses for safety warnings. */
const GuideCallout = ({ markdown }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.callout}>
      <View style={styles.calloutIcon}>
        <Icon icon={faTriangleExclamation} color="warning" />
      </View>
      <View style={styles.calloutText}>
        <GuideMarkdown markdown={markdown} color="warning" />
      </View>
    </View>
  );
};

export default GuideCallout;
