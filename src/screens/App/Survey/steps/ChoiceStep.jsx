import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import Touchable from '@components/atoms/Touchable';
import { useAdapters } from '@context/AdaptersContext';
import { useStartTapGuard } from '@context/TapGuardContext';
import { getOptionLabel } from '@domain/step-text';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './ChoiceStep.styles';
import ProblemNotice from './ProblemNotice';

const ChoiceStep = ({ step, form, isEditable, setAutoAdvance }) => {
  const styles = useStyles(createStyles);
  const { haptics } = useAdapters();
  const startTapGuard = useStartTapGuard();

  const handleSelect = (option) => {
    // A second tap on an optional step's option would clear it.
    startTapGuard();
    haptics.notifySelection();
    const isClearing = option === form.value && !step.required;
    setAutoAdvance(true);
    form.changeValue(isClearing ? null : option);
  };

  return (
    <>
      <View role="radiogroup" aria-label={step.prompt} style={styles.options}>
        {step.options.map((option) => {
          const isSelected = option === form.value;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              isDisabled={!isEditable}
              onPress={() => handleSelect(option)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={[styles.marker, isSelected && styles.selectedMarker]}>
                {isSelected && <Icon icon={faCheck} color="onPrimary" size={13} />}
              </View>
              <AppText
                variant="button"
                color={isEditable || isSelected ? 'text' : 'textMuted'}
                style={styles.label}
              >
                {getOptionLabel(step, option)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <ProblemNotice form={form} />
    </>
  );
};

export default ChoiceStep;
