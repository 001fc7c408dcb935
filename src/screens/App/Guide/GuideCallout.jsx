import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { View } from 'react-native';

import Icon from '@components/atoms/Icon';
import { isInformationalCallout } from '@domain/markdown';
import { useStyles } from '@hooks/useStyles';

import GuideMarkdown from './GuideMarkdown';
import { createStyles } from './SectionReader.styles';

/** A blockquote, which the guide uses for safety warnings, notes and tips. */
const GuideCallout = ({ markdown }) => {
  const styles = useStyles(createStyles);
  const isNote = isInformationalCallout(markdown);
  return (
    <View style={[styles.callout, isNote && styles.note]}>
      <View style={styles.calloutIcon}>
        <Icon
          icon={isNote ? faCircleInfo : faTriangleExclamation}
          color={isNote ? 'textMuted' : 'warning'}
        />
      </View>
      <View style={styles.calloutText}>
        <GuideMarkdown markdown={markdown} color={isNote ? 'text' : 'warning'} />
      </View>
    </View>
  );
};

export default GuideCallout;
