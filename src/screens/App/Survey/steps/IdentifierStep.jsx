import { faBarcode } from '@fortawesome/free-solid-svg-icons/faBarcode';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import Touchable from '@components/atoms/Touchable';
import Notice from '@components/molecules/Notice';
import TextField from '@components/molecules/TextField';
import { validateAnswer } from '@domain/answer';
import { removeOtherLabelFields } from '@domain/identifier';
import { LIMITS } from '@domain/limits';
import { useStyles } from '@hooks/useStyles';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import CameraAccessNotice from '../camera/CameraAccessNotice';
import { useCameraPermission } from '../camera/useCameraPermission';
import { needsCommissioning } from '../commissionStatus';
import { useCommissionError } from '../useCommissionError';
import ChangeSerialButton from './ChangeSerialButton';
import { createStyles } from './IdentifierStep.styles';
import ProblemNotice from './ProblemNotice';
import ScanBatchButton from './ScanBatchButton';

const IdentifierStep = ({ target, evaluation, step, form, isEditable, onNext, setAutoAdvance }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isCameraDenied = useCameraPermission().permission === 'denied';
  const { shouldFocusField } = useRoute().params;
  const inputRef = useRef(null);
  const [isUnlocked, setIsUnlocked] = useState(false);
  // A pasted label stays in the field while only its identifier is stored, so that typing can go on.
  const [typedText, setTypedText] = useState(null);
  const isTypedTextCurrent = removeOtherLabelFields(step, typedText) === form.value;
  const text = isTypedTextCurrent ? typedText : form.value;
  // Nothing is stored of a label with no possible identifier, so its error comes from the text.
  const { problem } = form.value === null ? validateAnswer(step, text) : form;
  const commissionError = useCommissionError(evaluation);
  const isRejected = step.isSerial && Boolean(commissionError?.isSerialRejected);
  const isSerialInUse = step.isSerial && !needsCommissioning(evaluation.device);
  const isLocked = isSerialInUse && !isUnlocked;
  const canType = isEditable && !isLocked;
  const canScan = canType && !isCameraDenied;
  const isValid = form.status === 'valid' && !isRejected;

  useEffect(() => {
    if (!shouldFocusField) return;
    inputRef.current.focus();
    navigation.setParams({ shouldFocusField: false });
  }, [shouldFocusField, navigation]);

  const openScanner = (cameraParams) => {
    setAutoAdvance(true);
    navigation.navigate('Camera', cameraParams);
  };

  const handleChangeText = (newText) => {
    setAutoAdvance(false);
    setTypedText(newText);
    form.changeValue(removeOtherLabelFields(step, newText) || null);
  };

  return (
    <>
      {canScan && (
        <Touchable onPress={() => openScanner(target)} style={styles.scanTile}>
          <Icon icon={faBarcode} color="primary" size={44} />
          <AppText variant="button" color="primary">
            {t('identifier.scan')}
          </AppText>
        </Touchable>
      )}
      {canType && !canScan && <CameraAccessNotice message={t('identifier.typeInstead')} />}
      <TextField
        ref={inputRef}
        label={canScan ? t('identifier.orType') : step.label}
        aria-label={step.label}
        hint={step.formatHint}
        value={text ?? ''}
        onChangeText={handleChangeText}
        onSubmitEditing={isValid ? onNext : undefined}
        readOnly={!canType}
        isValid={isValid}
        isInvalid={problem !== null || isRejected}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        trailing={isValid && <Icon icon={faCircleCheck} color="success" size={22} />}
        maxLength={LIMITS.identifierLength}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        enterKeyHint="next"
        style={styles.field}
        inputStyle={styles.input}
      />
      <ProblemNotice form={{ ...form, problem }} />
      {isRejected && (
        <Notice tone="error" title={t('serialRejected')} message={commissionError.message} />
      )}
      {isEditable && isLocked && (
        <ChangeSerialButton device={evaluation.device} onUnlock={() => setIsUnlocked(true)} />
      )}
      {isUnlocked && !isSerialInUse && (
        <Notice isAnnounced tone="warning" message={t('serialLock.released')} />
      )}
      {canScan && step.isSerial && <ScanBatchButton target={target} onScan={openScanner} />}
    </>
  );
};

export default IdentifierStep;
