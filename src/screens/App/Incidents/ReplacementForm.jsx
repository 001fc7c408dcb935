import { faBarcode } from '@fortawesome/free-solid-svg-icons/faBarcode';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import AppText from '@components/atoms/AppText';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import NoteField from '@components/molecules/NoteField';
import TextField from '@components/molecules/TextField';
import ActionDock from '@components/organisms/ActionDock';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { parseIdentifier } from '@domain/identifier';
import { isNoteRequired } from '@domain/incidents';
import { LIMITS } from '@domain/limits';
import { useCloseWhenReadOnly } from '@hooks/useCloseWhenReadOnly';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { findSerialOwner } from '@screens/App/Survey/scanBatch';
import { selectEvaluation, selectIsIncidentEditable } from '@store/selectors';
import { replaceUnit } from '@store/thunks';
import { typography } from '@themes/typography';

import ReasonField from './ReasonField';
import ReplacementScanner from './ReplacementScanner';
import { useIncidentForm } from './useIncidentForm';

/** Swaps a device's unit for another: the reason first, and then the new unit's serial. */
const ReplacementForm = ({ target, evaluation }) => {
  const { t } = useTranslation('incidents');
  const navigation = useNavigation();
  const store = useStore();
  const { installId } = target;
  const { device, steps } = evaluation;
  const { step } = steps.find((entry) => entry.step.isSerial);
  const [previousSerial] = useState(evaluation.serial);
  const [isScanning, setIsScanning] = useState(false);
  const isEditable = useSelector((state) => selectIsIncidentEditable(state, installId, target));

  const findSerialError = (text) => {
    const serial = parseIdentifier(text, step.pattern);
    if (serial === null) return step.formatHint ?? t('replacement.serialMissing');
    if (serial === previousSerial) return t('replacement.sameSerial');
    const owner = findSerialOwner(selectEvaluation(store.getState(), installId), serial, device.id);
    if (!owner) return null;
    return t('common:problem.serial_duplicate.long', { otherDeviceLabel: owner.label });
  };

  const { formik, errors, hasUnsavedInput, discardDraft } = useIncidentForm({
    target,
    presetValues: { previousSerial },
    findOtherErrors: ({ serial }) => {
      const error = serial !== null && findSerialError(serial);
      return error && { serial: error };
    },
    createSaveAction: (values) =>
      replaceUnit({ ...values, serial: parseIdentifier(values.serial, step.pattern) }),
    onSaved: () => {
      allowExit();
      navigation.goBack();
    },
  });
  const { allowExit, dialogProps } = useDiscardGuard(hasUnsavedInput, discardDraft);
  useCloseWhenReadOnly(isEditable && !evaluation.notInstalled, allowExit);
  const { reason, note, serial } = formik.values;
  // `serial` is null until the scanner has been opened and closed.
  const hasSerialField = serial !== null;

  const closeScanner = (newSerial) => {
    formik.setFieldValue('serial', newSerial);
    setIsScanning(false);
  };

  const handleScan = (scannedSerial) => {
    const error = findSerialError(scannedSerial);
    if (error) return error;
    closeScanner(scannedSerial);
    return null;
  };

  const scanButton = { icon: faBarcode, onPress: () => setIsScanning(true) };
  const dockProps = !hasSerialField
    ? { primary: { ...scanButton, label: t('replacement.scan'), isDisabled: reason === null } }
    : {
        caption: errors.note ?? errors.serial,
        secondary: { ...scanButton, label: t('replacement.scanAgain') },
        primary: {
          label: t('replacement.action'),
          isBusy: formik.isSubmitting,
          onPress: formik.submitForm,
        },
      };

  if (isScanning) {
    return (
      <>
        <ReplacementScanner
          step={step}
          deviceLabel={device.label}
          onScan={handleScan}
          onClose={() => closeScanner(serial ?? '')}
        />
        <ConfirmDialog {...dialogProps} />
      </>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('replacement.title')} subtitle={device.label} />
      <ScreenScrollView>
        {hasSerialField && (
          <TextField
            label={t('replacement.serial')}
            value={serial}
            error={errors.serial}
            onChangeText={formik.handleChange('serial')}
            maxLength={LIMITS.identifierLength}
            autoCapitalize="characters"
            autoCorrect={false}
            keyboardType="ascii-capable"
            inputStyle={{ fontFamily: typography.code.fontFamily }}
          />
        )}
        <AppText color="textMuted">
          {t('replacement.explanation', { serial: previousSerial })}
        </AppText>
        <ReasonField
          isEditable
          kind="replacement"
          value={reason}
          onChange={(newReason) => formik.setFieldValue('reason', newReason)}
        />
        <NoteField
          label={isNoteRequired(formik.values) ? t('replacement.note') : t('optionalNote')}
          value={note}
          error={errors.note}
          onChangeText={formik.handleChange('note')}
        />
      </ScreenScrollView>
      <ActionDock {...dockProps} />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
};

export default ReplacementForm;
