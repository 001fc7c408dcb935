import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { View } from 'react-native';

import Icon from '@components/atoms/Icon';
import Touchable from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './StepProgress.styles';

/** One segment a page: the open one in the accent colour, finished ones in white. */
const StepProgress = ({ evaluation, pageIndex, label, onPress }) => {
  const styles = useStyles(createStyles);
  const { device, steps, blankCount, totalStepCount } = evaluation;
  const doneFlags = [
    ...steps.map(({ status }) => status === 'valid' || blankCount === 0),
    ...Array(totalStepCount - steps.length - 1).fill(false),
    device.commissionState === 'commissioned',
  ];

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.control}>
      <View style={styles.bar}>
        {doneFlags.map((isDone, index) => (
          <View
            key={index}
            style={[styles.segment, isDone && styles.done, index === pageIndex && styles.open]}
          />
        ))}
      </View>
      <Icon icon={faListUl} color="onHeader" size={18} />
    </Touchable>
  );
};

export default StepProgress;
