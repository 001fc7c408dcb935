import { View } from 'react-native';

import RadioOption from '@components/molecules/RadioOption';
import { useAdapters } from '@context/AdaptersContext';
import { useTapGuard } from '@context/TapGuardContext';
import { getCheckOutcome } from '@domain/checks';
import { getOptionLabel } from '@domain/step-text';
import { useStyles } from '@hooks/useStyles';
import { OUTCOME_APPEARANCE } from '@screens/App/Incidents/appearance';

import { createStyles } from './ChoiceStep.styles';
import ProblemNotice from './ProblemNotice';

const ChoiceStep = ({ step, form, isEditable, setAutoAdvance }) => {
  const styles = useStyles(createStyles);
  const { haptics } = useAdapters();
  const { guardScreen } = useTapGuard();

  const handleSelect = (option) => {
    // A second tap on an optional step's option would clear it.
    guardScreen();
    haptics.notifySelection();
    const isClearing = option === form.value && !step.required;
    setAutoAdvance(true);
    form.changeValue(isClearing ? null : option);
  };

  return (
    <>
      <View role="radiogroup" aria-label={step.prompt} style={styles.options}>
        {step.options.map((option) => (
          <RadioOption
            key={option}
            label={getOptionLabel(step, option)}
            isSelected={option === form.value}
            isDisabled={!isEditable}
            onPress={() => handleSelect(option)}
            {...OUTCOME_APPEARANCE[getCheckOutcome(step, option)]}
          />
        ))}
      </View>
      <ProblemNotice form={form} />
    </>
  );
};

export default ChoiceStep;
