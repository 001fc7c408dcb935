import { faBarcode } from '@fortawesome/free-solid-svg-icons/faBarcode';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@components/atoms/Button';
import SectionTitle from '@components/atoms/SectionTitle';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useStyles } from '@hooks/useStyles';
import { planScanBatch } from '@screens/App/Survey/scanBatch';
import { selectDeviceEvaluation } from '@store/selectors';

import { createStyles } from './GroupHeader.styles';

/** An equipment group's title, with a batch scan while several of its devices have no serial. */
const GroupHeader = ({ installId, equipmentType, deviceIds, isEditable }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const title = t(`common:equipmentGroup.${equipmentType}`, { total: deviceIds.length });
  const batch = useDeepSelector(
    (state) =>
      isEditable &&
      planScanBatch(deviceIds.map((id) => selectDeviceEvaluation(state, installId, id))),
  );

  return (
    <View style={styles.header}>
      <SectionTitle style={styles.title}>{title}</SectionTitle>
      {batch && (
        <Button
          variant="text"
          icon={faBarcode}
          label={t('batch.title')}
          aria-label={`${t('batch.title')}, ${title}`}
          onPress={() => navigation.navigate('Camera', { installId, ...batch })}
          style={styles.button}
        />
      )}
    </View>
  );
};

export default GroupHeader;
