import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Touchable from '@components/atoms/Touchable';
import TextField from '@components/molecules/TextField';
import BottomSheet from '@components/organisms/BottomSheet';
import { LIMITS } from '@domain/limits';
import { getWireColorHex, WIRE_COLORS } from '@domain/wiring';
import { useStoredDraft } from '@hooks/useStoredDraft';
import { useStyles } from '@hooks/useStyles';
import { DRAFT_IDS } from '@store/selectors';

import { createStyles } from './WireColorSheet.styles';

const OtherColorField = ({ initialName, onChangeName, onSubmit }) => {
  const { t } = useTranslation('survey');
  const formik = useFormik({
    initialValues: { name: initialName },
    onSubmit: ({ name }) => onSubmit(name.trim()),
  });
  const hasName = formik.values.name.trim() !== '';

  const handleChangeText = (name) => {
    formik.setFieldValue('name', name);
    onChangeName(name);
  };

  return (
    <TextField
      label={t('wiring.otherColor')}
      placeholder={t('wiring.otherColorPlaceholder')}
      value={formik.values.name}
      onChangeText={handleChangeText}
      onSubmitEditing={hasName ? formik.submitForm : undefined}
      maxLength={LIMITS.wireColorLength}
      enterKeyHint="done"
      trailing={
        hasName && <Button variant="text" label={t('common:save')} onPress={formik.submitForm} />
      }
    />
  );
};

/** Picks or types one terminal's wire colour. `onChange(null)` removes the wire. */
const WireColorSheet = ({ target, terminal, color, onChange, onClose }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const draft = useStoredDraft(target.installId, DRAFT_IDS.wireColor(target, terminal.id));
  const savedName = color && !getWireColorHex(color) ? color : '';

  const changeColor = (newColor) => {
    onChange(newColor);
    draft.deleteValues();
  };

  return (
    <BottomSheet isVisible title={`${terminal.id} · ${terminal.description}`} onClose={onClose}>
      <View role="radiogroup" aria-label={t('wiring.color')} style={styles.palette}>
        {Object.entries(WIRE_COLORS).map(([name, hex]) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === color}
            onPress={() => changeColor(name)}
            style={[styles.option, name === color && styles.selectedOption]}
          >
            <View style={[styles.swatch, { backgroundColor: hex }]} />
            <AppText variant="captionStrong" style={styles.name}>
              {t(`wireColor.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <OtherColorField
        initialName={draft.restoredValues?.name ?? savedName}
        onChangeName={(name) => draft.saveValues({ name })}
        onSubmit={changeColor}
      />
      {color !== null && (
        <Button variant="danger" label={t('wiring.removeWire')} onPress={() => changeColor(null)} />
      )}
    </BottomSheet>
  );
};

export default WireColorSheet;
