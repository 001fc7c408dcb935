import { faLightbulb } from '@fortawesome/free-solid-svg-icons/faLightbulb';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Notice from '@components/molecules/Notice';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useStyles } from '@hooks/useStyles';

import GuideLink from './GuideLink';
import { createStyles } from './StepHeading.styles';

/** A step's prompt, hint and guide link. */
const StepHeading = ({ target, step }) => {
  const styles = useStyles(createStyles);
  useAnnouncement(step.prompt);

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline">
        {step.prompt}
      </AppText>
      {step.hint && step.kind === 'photo' ? (
        <Notice icon={faLightbulb} message={step.hint} style={styles.photoHint} />
      ) : null}
      {step.hint && step.kind !== 'photo' ? <AppText color="textMuted">{step.hint}</AppText> : null}
      <GuideLink target={target} sectionId={step.guideSectionId} />
    </View>
  );
};

export default StepHeading;
