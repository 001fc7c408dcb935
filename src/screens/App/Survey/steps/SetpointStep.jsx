import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faPlusMinus } from '@fortawesome/free-solid-svg-icons/faPlusMinus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import IconButton from '@components/atoms/IconButton';
import SegmentedControl from '@components/molecules/SegmentedControl';
import { useTheme } from '@context/ThemeContext';
import { LIMITS } from '@domain/limits';
import { formatAnswer } from '@domain/read-back';
import {
  convertSetpointValue,
  findIntendedUnit,
  formatNumber,
  getSetpointRange,
  getSetpointUnits,
} from '@domain/setpoint';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import { useTemperatureUnit } from '@hooks/useTemperatureUnit';
import { setPreference } from '@store/thunks';

import ProblemNotice from './ProblemNotice';
import { createStyles, getInputSize } from './SetpointStep.styles';
import { getDefaultUnit, hasMinusSign, incrementSetpoint, setMinusSign } from './setpointText';
import WarningNotices from './WarningNotices';

const BORDER_COLORS = { empty: 'outline', valid: 'success', invalid: 'error' };

const isAcrossZero = ({ min, max }) => min < 0 && max > 0;

const SetpointStep = ({ target, evaluation, step, form, isEditable }) => {
  const { t } = useTranslation('survey');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const inputRef = useRef(null);
  const [readingWidth, setReadingWidth] = useState(Infinity);
  const preferredUnit = useTemperatureUnit();
  // An empty answer stores no unit or sign, so the field keeps them until it has a number.
  const [emptyValue, setEmptyValue] = useState({
    text: '',
    unit: getDefaultUnit(step, preferredUnit),
  });
  const { unit } = form.value ?? emptyValue;
  const units = getSetpointUnits(step);
  const range = getSetpointRange(step, unit);
  const spansZero = isAcrossZero(range);
  // Reserves the sign key's space, so that switching the unit moves no control under the finger.
  const hasSignKeySpace = units.some((other) => isAcrossZero(getSetpointRange(step, other)));
  const isAlwaysNegative = range.max <= 0;
  const text = form.value?.text ?? (isAlwaysNegative && isEditable ? '−' : emptyValue.text);
  const intendedUnit = findIntendedUnit(step, { text, unit });
  const gapWarnings = evaluation.steps
    .filter((other) => [other.step.id, other.step.gapRule?.stepId].includes(step.id))
    .flatMap(({ warnings }) => warnings);
  const isInvalid = form.status === 'invalid';
  const isTemperature = units.length > 1;

  const standardValue =
    Number.isFinite(step.standardValue) &&
    convertSetpointValue(step, { text: formatNumber(step.standardValue), unit: step.unit }, unit);

  const changeText = (newText) => {
    const isEmpty = setMinusSign(newText, false) === '';
    setEmptyValue({ text: isEmpty ? newText : '', unit });
    form.changeValue(isEmpty ? null : { text: newText, unit });
  };

  const handleToggleSign = () => {
    changeText(setMinusSign(text, !hasMinusSign(text)));
    if (!form.value) inputRef.current.focus();
  };

  const changeUnit = (newValue) => {
    setEmptyValue({ text: '', unit: newValue.unit });
    runAction(setPreference({ name: 'temperatureUnit', value: newValue.unit }));
    if (form.value) form.changeValue(newValue);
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
              onChangeText={(newText) =>
                changeText(isAlwaysNegative ? setMinusSign(newText, true) : newText)
              }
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
      {isEditable && (isTemperature || spansZero) && (
        <View style={styles.options}>
          {hasSignKeySpace && (
            <View style={styles.signKey}>
              {spansZero && (
                <Button
                  role="switch"
                  aria-checked={hasMinusSign(text)}
                  variant={hasMinusSign(text) ? 'tonal' : 'outlined'}
                  icon={faPlusMinus}
                  label={t('setpoint.belowZero')}
                  onPress={handleToggleSign}
                />
              )}
            </View>
          )}
          {isTemperature && (
            <SegmentedControl
              label={t('setpoint.unit')}
              options={units.map((value) => ({ value, label: value }))}
              value={unit}
              onChange={(newUnit) =>
                changeUnit(convertSetpointValue(step, { text, unit }, newUnit))
              }
              style={styles.units}
            />
          )}
        </View>
      )}
      {isEditable && standardValue && !form.value && (
        <Button
          variant="tonal"
          label={t('setpoint.useStandard', { text: formatAnswer(step, standardValue) })}
          onPress={() => form.changeValue(standardValue)}
        />
      )}
      {isEditable && intendedUnit && (
        <Button
          variant="tonal"
          label={t('setpoint.didYouMean', {
            text: formatAnswer(step, { text, unit: intendedUnit }),
          })}
          onPress={() => changeUnit({ text, unit: intendedUnit })}
        />
      )}
      <ProblemNotice form={form} />
      <WarningNotices target={target} warnings={gapWarnings} />
    </>
  );
};

export default SetpointStep;
