import { View } from 'react-native';

import { useStyles } from '@hooks/useStyles';

import { createStyles } from './StepProgress.styles';

/** One segment a page: the open one in the accent colour, finished ones in white. */
const StepProgress = ({ evaluation, pageIndex, label }) => {
  const styles = useStyles(createStyles);
  const doneFlags = [
    ...evaluation.steps.map(({ status }) => status === 'valid' || evaluation.blankCount === 0),
    evaluation.device.commissionState === 'commissioned',
  ];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={doneFlags.length}
      aria-valuenow={pageIndex + 1}
      style={styles.bar}
    >
      {doneFlags.map((isDone, index) => (
        <View
          key={index}
          style={[styles.segment, isDone && styles.done, index === pageIndex && styles.open]}
        />
      ))}
    </View>
  );
};

export default StepProgress;
