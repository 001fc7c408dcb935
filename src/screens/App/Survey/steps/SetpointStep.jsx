import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faPlusMinus } from '@fortawesome/free-solid-svg-icons/faPlusMinus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import IconButton from '@components/atoms/IconButton';
import SegmentedControl from '@components/molecules/SegmentedControl';
import { useTheme } from '@context/ThemeContext';
import { LIMITS } from '@domain/limits';
import { formatNumber, getSetpointRange, getSetpointUnits } from '@domain/setpoint';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import { selectPreferences } from '@store/selectors';
import { setPreference } from '@store/thunks';

import ProblemNotice from './ProblemNotice';
import { createStyles, getInputSize } from './SetpointStep.styles';
import { getDefaultUnit, hasMinusSign, incrementSetpoint, toggleMinusSign } from './setpointText';

const BORDER_COLORS = { empty: 'outline', valid: 'success', invalid: 'error' };

const SetpointStep = ({ step, form, isEditable }) => {
  const { t } = useTranslation('survey');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const inputRef = useRef(null);
  const [readingWidth, setReadingWidth] = useState(Infinity);
  const preferredUnit = useSelector((state) => selectPreferences(state).temperatureUnit);
  // An empty answer stores no unit, and clearing the number must not change it.
  const [emptyUnit, setEmptyUnit] = useState(getDefaultUnit(step, preferredUnit));
  const { text, unit } = form.value ?? { text: '', unit: emptyUnit };
  const units = getSetpointUnits(step);
  const range = getSetpointRange(step, unit);
  const isInvalid = form.status === 'invalid';
  const isTemperature = units.length > 1;

  const changeText = (newText) => {
    setEmptyUnit(unit);
    form.changeValue(newText ? { text: newText, unit } : null);
  };

  const handleToggleSign = () => {
    changeText(toggleMinusSign(text));
    if (text === '') inputRef.current.focus();
  };

  const handleUnitChange = (newUnit) => {
    setEmptyUnit(newUnit);
    runAction(setPreference({ name: 'temperatureUnit', value: newUnit }));
    if (text) form.changeValue({ text, unit: newUnit });
  };

  const renderStepper = (icon, label, increment) =>
    isEditable && (
      <IconButton
        icon={icon}
        label={label}
        color="primary"
        onPress={() => changeText(incrementSetpoint(text, increment, range))}
        style={styles.stepper}
      />
    );

  return (
    <>
      <View
        style={[
          styles.card,
          { borderColor: colors[form.saveError ? 'error' : BORDER_COLORS[form.status]] },
        ]}
      >
        <View style={styles.controls}>
          {renderStepper(faMinus, t('setpoint.decrease'), -1)}
          <View
            style={styles.reading}
            onLayout={({ nativeEvent }) => setReadingWidth(nativeEvent.layout.width)}
          >
            <TextInput
              ref={inputRef}
              aria-label={step.label}
              value={text}
              onChangeText={changeText}
              readOnly={!isEditable}
              placeholder="––"
              placeholderTextColor={colors.outline}
              inputMode="decimal"
              maxLength={LIMITS.setpointLength}
              allowFontScaling={false}
              style={[styles.input, getInputSize(text, readingWidth)]}
            />
            <AppText
              variant="headline"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
              style={styles.unit}
            >
              {unit}
            </AppText>
          </View>
          {renderStepper(faPlus, t('setpoint.increase'), 1)}
        </View>
        <AppText
          variant={isInvalid ? 'captionStrong' : 'caption'}
          color={isInvalid ? 'error' : 'textMuted'}
          style={styles.range}
        >
          {t('setpoint.range', {
            min: formatNumber(range.min),
            max: formatNumber(range.max),
            unit,
          })}
        </AppText>
      </View>
      {isEditable && (isTemperature || range.min < 0) && (
        <View style={styles.options}>
          <Button
            role="switch"
            aria-checked={hasMinusSign(text)}
            variant={hasMinusSign(text) ? 'tonal' : 'outlined'}
            icon={faPlusMinus}
            label={t('setpoint.belowZero')}
            onPress={handleToggleSign}
            style={styles.signKey}
          />
          {isTemperature && (
            <SegmentedControl
              label={t('setpoint.unit')}
              options={units.map((value) => ({ value, label: value }))}
              value={unit}
              onChange={handleUnitChange}
              style={styles.units}
            />
          )}
        </View>
      )}
      <ProblemNotice form={form} />
    </>
  );
};

export default SetpointStep;
